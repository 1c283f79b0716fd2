"""Queries that read ride data on behalf of one user."""
