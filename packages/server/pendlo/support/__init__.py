"""Support tickets and their back office."""
