"""Door-to-door routes and departure boards."""
