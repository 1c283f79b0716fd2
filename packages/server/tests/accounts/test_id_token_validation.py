"""Which ID tokens identify a user, and which are refused."""

import time

import jwt
import pytest

from dev.identity_provider.provider import KEY_ID, IdentityProvider
from pendlo.accounts.models import User
from tests.accounts.sign_in_flow import ANNA_EMAIL, SignInFlow, sign_in


@pytest.fixture
def override_claims(provider_server):
    """Changes the claims of the provider's tokens. None omits a claim."""
    build_claims = provider_server.provider.build_claims

    def apply_overrides(**overrides):
        provider_server.provider.build_claims = lambda grant: {
            name: value
            for name, value in {**build_claims(grant), **overrides}.items()
            if value is not None
        }

    return apply_overrides


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://login.chemie.example"},
        {"iss": None},
        {"aud": "another-client"},
        {"aud": None},
        {"aud": ["pendlo", "another-client"], "azp": "another-client"},
        {"exp": 1},
        {"exp": None},
        {"nonce": "another-nonce"},
        {"sub": ""},
        {"email": None},
        {"email": "anna\x00@stahl.example"},
        {"email_verified": False},
        {"email_verified": "false"},
    ],
    ids=repr,
)
def test_token_with_invalid_claims_is_refused(override_claims, claims):
    override_claims(**claims)

    assert SignInFlow().complete_login() == {"error": "sign_in_rejected"}
    assert not User.objects.exists()


def test_token_signed_with_another_key_is_refused(provider_server):
    provider_server.provider.sign_claims = IdentityProvider("", "", "").sign_claims

    assert SignInFlow().complete_login() == {"error": "sign_in_rejected"}


def test_unsigned_token_is_refused(provider_server):
    provider_server.provider.sign_claims = lambda claims: jwt.encode(
        claims, None, "none", headers={"kid": KEY_ID}
    )

    assert SignInFlow().complete_login() == {"error": "sign_in_rejected"}


def test_provider_cannot_claim_the_email_of_another_company(provider_server, start_provider):
    sign_in(ANNA_EMAIL)
    start_provider("chemie.example")

    result = SignInFlow("nina@chemie.example").complete_login(ANNA_EMAIL)

    assert result == {"error": "wrong_company"}


def test_token_without_email_verified_is_accepted(override_claims):
    override_claims(email_verified=None)

    assert sign_in()["user"]["email"] == ANNA_EMAIL


def test_provider_clock_may_be_slightly_ahead(override_claims):
    override_claims(iat=int(time.time()) + 30)

    assert sign_in()["user"]["email"] == ANNA_EMAIL


def test_reassigned_email_gets_a_new_account(override_claims):
    former_user = sign_in()["user"]
    override_claims(sub="successor")

    assert sign_in()["user"]["id"] != former_user["id"]


def test_changed_email_keeps_the_account(override_claims):
    user_id = sign_in()["user"]["id"]
    override_claims(email="Anna.Huber@stahl.example")

    user = sign_in()["user"]

    assert (user["id"], user["email"]) == (user_id, "anna.huber@stahl.example")
