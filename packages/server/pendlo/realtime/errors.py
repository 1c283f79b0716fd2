"""The error that every feed client raises."""


class FeedError(Exception):
    """A feed did not deliver usable data. The message never contains the feed's address."""
