"""Companies, users, saved places and sign-in."""
