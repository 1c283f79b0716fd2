"""Finds the offers that serve a trip."""
