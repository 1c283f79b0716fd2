"""Sample rides and their simulated drivers."""
