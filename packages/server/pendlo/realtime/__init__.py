"""Live data from the operators: clients, matching to trips, and sharing through Redis."""
