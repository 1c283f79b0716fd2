"""GET /health, for load balancers and monitoring."""
