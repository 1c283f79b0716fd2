"""The operations that write ride data. Each rule lives here once."""
