"""Sample rides and the simulated drivers who bring them to life."""
