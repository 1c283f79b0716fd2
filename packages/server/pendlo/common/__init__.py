"""API conventions that all apps share."""
