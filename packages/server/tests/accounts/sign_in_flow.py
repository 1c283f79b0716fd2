"""Simulates the app and the system browser during a sign-in."""

from urllib.parse import parse_qsl, urlsplit

import requests
from django.test import Client
from rest_framework.test import APIClient

ANNA_EMAIL = "anna@stahl.example"


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def request_sign_in(email, **fields):
    return APIClient().post("/auth/requests", {"email": email, **fields}, format="json")


def redeem_code(code, verifier):
    return APIClient().post("/auth/token", {"code": code, "verifier": verifier}, format="json")


class SignInFlow:
    def __init__(self, email=ANNA_EMAIL):
        pending = request_sign_in(email).json()
        self.authorization_url = pending["authorizationUrl"]
        self.verifier = pending["verifier"]
        self.browser = Client()

    def log_in_at_provider(self, form):
        """Returns the callback URL to which the provider redirects."""
        provider_url = self.browser.get(self.authorization_url)["Location"]
        response = requests.post(provider_url, form, allow_redirects=False, timeout=10)
        return response.headers["Location"]

    def open_callback(self, callback_url):
        """Returns the parameters of the deep link that opens the app."""
        deep_link = self.browser.get(callback_url)["Location"]
        assert deep_link.startswith("pendlo://auth/callback?")
        return parse_query(deep_link)

    def complete_login(self, email=ANNA_EMAIL):
        return self.open_callback(self.log_in_at_provider({"email": email}))


def sign_in(email=ANNA_EMAIL):
    flow = SignInFlow(email)
    return redeem_code(flow.complete_login(email)["code"], flow.verifier).json()
