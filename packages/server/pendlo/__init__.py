"""The Pendlo server."""
