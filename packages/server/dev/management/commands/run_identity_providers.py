"""Runs one local OpenID Connect provider per development company."""

import threading
from contextlib import suppress
from typing import Any

from django.core.management.base import BaseCommand

from dev.identity_provider.server import IdentityProviderServer
from dev.test_logins import DEV_COMPANIES


class Command(BaseCommand):
    help = __doc__
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        for company in DEV_COMPANIES:
            server = IdentityProviderServer(
                company.identity_provider_port, company.name, company.email_domain
            )
            threading.Thread(target=server.serve_forever, daemon=True).start()
        with suppress(KeyboardInterrupt):
            threading.Event().wait()
