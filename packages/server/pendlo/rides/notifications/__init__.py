"""Socket events and e-mails."""
