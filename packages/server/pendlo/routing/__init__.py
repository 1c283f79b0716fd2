"""Street and transit routing. Imports no Django."""
