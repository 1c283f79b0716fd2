"""A company whose identity provider is a local server."""

import threading

import pytest

from dev.identity_provider.provider import CLIENT_ID, CLIENT_SECRET
from dev.identity_provider.server import IdentityProviderServer
from tests.factories import CompanyFactory


@pytest.fixture
def start_provider():
    servers = []

    def start_server(email_domain):
        server = IdentityProviderServer(0, "Test company", email_domain)
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        servers.append(server)
        CompanyFactory(
            email_domain=email_domain,
            oidc_issuer=server.provider.issuer,
            oidc_client_id=CLIENT_ID,
            oidc_client_secret=CLIENT_SECRET,
        )
        return server

    yield start_server
    for server in servers:
        server.shutdown()
        server.server_close()


@pytest.fixture
def provider_server(db, start_provider):
    return start_provider("stahl.example")
