"""Adapts mozilla-django-oidc, which assumes one provider, to one provider per company."""

from typing import Any

import jwt
import requests
from django.core.cache import cache
from django.core.exceptions import SuspiciousOperation
from django.http import HttpRequest
from mozilla_django_oidc.auth import OIDCAuthenticationBackend
from mozilla_django_oidc.views import OIDCAuthenticationRequestView

from pendlo.accounts.models import Company
from pendlo.accounts.sign_in.errors import SignInError, SignInFailure
from pendlo.common.database import release_database_connection

type Claims = dict[str, Any]

TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 60
DISCOVERY_CACHE_SECONDS = 3600
SIGNING_ALGORITHM = "RS256"


def discover_endpoints(issuer: str) -> dict[str, str]:
    """Returns the provider's endpoints under the names of mozilla-django-oidc's settings."""
    cache_key = f"oidc-endpoints:{issuer}"
    endpoints: dict[str, str] | None = cache.get(cache_key)
    if endpoints is None:
        endpoints = _fetch_endpoints(issuer)
        cache.set(cache_key, endpoints, DISCOVERY_CACHE_SECONDS)
    return endpoints


def _fetch_endpoints(issuer: str) -> dict[str, str]:
    url = f"{issuer.rstrip('/')}/.well-known/openid-configuration"
    release_database_connection()
    try:
        response = requests.get(url, timeout=TIMEOUT_SECONDS)
        response.raise_for_status()
        document = response.json()
        published_issuer = document["issuer"]
        endpoints = {
            "OIDC_OP_AUTHORIZATION_ENDPOINT": document["authorization_endpoint"],
            "OIDC_OP_TOKEN_ENDPOINT": document["token_endpoint"],
            "OIDC_OP_JWKS_ENDPOINT": document["jwks_uri"],
            "OIDC_OP_USER_ENDPOINT": document.get("userinfo_endpoint", ""),
        }
    except (requests.RequestException, KeyError, TypeError) as error:
        raise SignInError(
            SignInFailure.PROVIDER_UNAVAILABLE, f"Reading {url} failed with {type(error).__name__}."
        ) from error
    if published_issuer != issuer:
        raise SignInError(
            SignInFailure.PROVIDER_UNAVAILABLE,
            f"{url} names the issuer {published_issuer}, expected {issuer}.",
        )
    return endpoints


class CompanySettingsMixin:
    def __init__(self, company: Company) -> None:
        self.company = company
        self.provider_settings = {
            **discover_endpoints(company.oidc_issuer),
            "OIDC_RP_CLIENT_ID": company.oidc_client_id,
            "OIDC_RP_CLIENT_SECRET": company.oidc_client_secret,
            "OIDC_RP_SIGN_ALGO": SIGNING_ALGORITHM,
            "OIDC_RP_SCOPES": "openid email profile",
            "OIDC_USE_PKCE": True,
            "OIDC_TIMEOUT": TIMEOUT_SECONDS,
            "OIDC_AUTHENTICATION_CALLBACK_URL": "sign-in-callback",
        }
        # The library copies its settings in __init__.
        super().__init__()

    def get_settings(self, name: str, default: Any = None) -> Any:
        return self.provider_settings.get(name, default)


class AuthorizationRedirect(CompanySettingsMixin, OIDCAuthenticationRequestView):  # type: ignore[misc]
    """Redirects to the provider, and keeps state, nonce and PKCE verifier in the cookie session."""

    def __init__(self, company: Company, login_hint: str) -> None:
        super().__init__(company)
        self.provider_settings["OIDC_AUTH_REQUEST_EXTRA_PARAMS"] = {"login_hint": login_hint}


class ClaimsBackend(CompanySettingsMixin, OIDCAuthenticationBackend):  # type: ignore[misc]
    """Exchanges the provider's code for verified claims."""

    def fetch_claims(self, request: HttpRequest, *, nonce: str, code_verifier: str) -> Claims:
        release_database_connection()
        try:
            claims: Claims | None = self.authenticate(
                request, nonce=nonce, code_verifier=code_verifier
            )
        except (requests.ConnectionError, requests.Timeout) as error:
            raise SignInError(SignInFailure.PROVIDER_UNAVAILABLE, type(error).__name__) from error
        # The library reads the provider's responses without validating their structure.
        except (
            requests.RequestException,
            jwt.PyJWTError,
            SuspiciousOperation,
            AttributeError,
            KeyError,
            TypeError,
        ) as error:
            raise SignInError(SignInFailure.REJECTED, type(error).__name__) from error
        if claims is None:
            raise SignInError(SignInFailure.REJECTED, "The provider returned no usable claims.")
        return claims

    def get_payload_data(self, token: str, key: jwt.PyJWK) -> Claims:
        """Also verifies the issuer and the audience, which the library does not."""
        client_id = self.company.oidc_client_id
        claims: Claims = jwt.decode(
            token,
            key,
            algorithms=[SIGNING_ALGORITHM],
            issuer=self.company.oidc_issuer,
            audience=client_id,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["sub", "exp"]},
        )
        if claims.get("azp", client_id) != client_id:
            raise jwt.InvalidAudienceError("The azp claim names another client.")
        return claims

    def get_or_create_user(self, access_token: str, id_token: str, payload: Claims) -> Claims:
        """Returns the claims; the library's version would match a user by e-mail address."""
        if "email" in payload:
            return payload
        user_info = self.get_userinfo(access_token, id_token, payload)
        if user_info["sub"] != payload["sub"]:
            raise jwt.InvalidTokenError("The userinfo response names another subject.")
        return {**user_info, **payload}
