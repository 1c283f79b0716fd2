"""Company sign-in against a local OpenID Connect provider."""

from datetime import timedelta

import pytest
import requests
import time_machine
from django.test import Client
from django.utils import timezone
from oidc_provider_mock import run_server_in_thread

from pendlo.accounts.models import Company, User
from tests.accounts.sign_in_flow import (
    ANNA_EMAIL,
    SignInFlow,
    parse_query,
    redeem_code,
    request_sign_in,
    sign_in,
)
from tests.factories import CompanyFactory
from tests.helpers.api import get_error

pytestmark = pytest.mark.usefixtures("provider_server")


def test_first_sign_in_creates_a_user_who_needs_onboarding(client):
    token = sign_in()["token"]

    profile = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (profile["email"], profile["displayName"]) == (ANNA_EMAIL, "Anna Gruber")
    assert profile["company"]["emailDomain"] == "stahl.example"
    assert profile["isOnboarded"] is False


def test_second_sign_in_keeps_the_user_and_their_chosen_name():
    user_id = sign_in()["user"]["id"]
    User.objects.update(display_name="Anni")

    user = sign_in()["user"]

    assert (user["id"], user["displayName"]) == (user_id, "Anni")


def test_sign_in_works_with_an_independent_provider():
    with run_server_in_thread() as server:
        issuer = f"http://localhost:{server.server_port}"
        CompanyFactory(email_domain="chemie.example", oidc_issuer=issuer)
        requests.put(f"{issuer}/users/42", json={"email": "nina@chemie.example"}, timeout=10)
        flow = SignInFlow("nina@chemie.example")
        result = flow.open_callback(flow.log_in_at_provider({"sub": "42"}))

    user = redeem_code(result["code"], flow.verifier).json()["user"]

    assert (user["authSubject"], user["email"]) == ("42", "nina@chemie.example")


@pytest.mark.parametrize(
    "email", ["Anna@STAHL.Example", " anna@stahl.example\n", "anna @stahl. example"]
)
def test_domain_ignores_letter_case_and_spaces(email):
    flow = SignInFlow(email)

    provider_url = flow.browser.get(flow.authorization_url)["Location"]

    assert parse_query(provider_url)["login_hint"] == ANNA_EMAIL


@pytest.mark.parametrize("email", ["anna@mail.example", "anna@sub.stahl.example"])
def test_unknown_domain_is_refused(email):
    response = request_sign_in(email)

    assert get_error(response) == (400, "unknown_domain")


def test_unreachable_provider_is_reported_before_the_browser_opens(refusing_port):
    Company.objects.update(oidc_issuer=f"http://127.0.0.1:{refusing_port}")

    response = request_sign_in(ANNA_EMAIL)

    assert get_error(response) == (503, "provider_unavailable")


def test_provider_outage_during_the_callback_returns_to_the_app(provider_server):
    flow = SignInFlow()
    callback_url = flow.log_in_at_provider({"email": ANNA_EMAIL})
    provider_server.shutdown()
    provider_server.server_close()

    assert flow.open_callback(callback_url) == {"error": "provider_unavailable"}


def test_cancelled_login_returns_to_the_app():
    flow = SignInFlow()

    result = flow.open_callback(flow.log_in_at_provider({"action": "cancel"}))

    assert result == {"error": "sign_in_cancelled"}


def test_unlisted_redirect_uri_is_refused():
    response = request_sign_in(ANNA_EMAIL, redirectUri="other-app://auth/callback")

    assert response.json()["fields"][0]["field"] == "redirectUri"


def test_authorization_url_is_single_use():
    flow = SignInFlow()
    flow.browser.get(flow.authorization_url)

    assert flow.open_callback(flow.authorization_url) == {"error": "sign_in_expired"}


@pytest.mark.parametrize("url", ["/auth/authorize?request=%00", "/auth/callback?code=a&state=b"])
def test_malformed_browser_request_returns_to_the_app(url):
    assert SignInFlow().open_callback(url) == {"error": "sign_in_expired"}


def test_callback_needs_the_browser_that_started_the_sign_in():
    flow = SignInFlow()
    callback_url = flow.log_in_at_provider({"email": ANNA_EMAIL})
    flow.browser = Client()

    assert flow.open_callback(callback_url) == {"error": "sign_in_expired"}


def test_callback_is_single_use():
    flow = SignInFlow()
    callback_url = flow.log_in_at_provider({"email": ANNA_EMAIL})
    flow.open_callback(callback_url)

    assert flow.open_callback(callback_url) == {"error": "sign_in_expired"}


def test_reused_code_is_refused():
    flow = SignInFlow()
    code = flow.complete_login()["code"]

    responses = [redeem_code(code, flow.verifier) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 400]


def test_code_needs_the_verifier_of_its_own_request():
    code = SignInFlow().complete_login()["code"]

    assert redeem_code(code, SignInFlow().verifier).json()["code"] == "sign_in_expired"


def test_code_expires_after_60_seconds():
    flow = SignInFlow()
    code = flow.complete_login()["code"]

    with time_machine.travel(timezone.now() + timedelta(seconds=60)):
        assert redeem_code(code, flow.verifier).json()["code"] == "sign_in_expired"


def test_deactivated_user_cannot_sign_in():
    sign_in()
    User.objects.update(is_active=False)

    assert SignInFlow().complete_login() == {"error": "account_deactivated"}


def test_deactivated_company_cannot_sign_in():
    Company.objects.update(is_active=False)

    assert request_sign_in(ANNA_EMAIL).json()["code"] == "account_deactivated"
