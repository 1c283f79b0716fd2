"""The ride endpoints."""
