"""Company sign-in with OpenID Connect."""
