"""Finds addresses, streets, towns, named places and stations by text or position."""
