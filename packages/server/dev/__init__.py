"""Development tooling. The release works without this package."""
