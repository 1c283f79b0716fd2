"""Request and response payloads of the ride API."""
