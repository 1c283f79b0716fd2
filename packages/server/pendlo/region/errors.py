"""Errors of the region import."""


class RegionImportError(Exception):
    """The import cannot finish. The message names the input and the cause for the operator."""
