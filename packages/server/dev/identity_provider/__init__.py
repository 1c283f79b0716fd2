"""A local OpenID Connect provider with one-tap test logins."""
