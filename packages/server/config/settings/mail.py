"""Outgoing mail and the support desk."""

from config.settings.environment import env

_smtp_server = env.email_url("EMAIL_URL")
EMAIL_HOST = _smtp_server["EMAIL_HOST"]
EMAIL_PORT = _smtp_server["EMAIL_PORT"]
EMAIL_HOST_USER = _smtp_server["EMAIL_HOST_USER"] or ""
EMAIL_HOST_PASSWORD = _smtp_server["EMAIL_HOST_PASSWORD"] or ""
EMAIL_USE_TLS = _smtp_server.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _smtp_server.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 20
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

SUPPORT_EMAIL = env.str("SUPPORT_EMAIL")
SUPPORT_PHONE = env.str("SUPPORT_PHONE", default="")
