"""The authorization code flow with PKCE, for one company and one client."""

import secrets
from dataclasses import dataclass
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from django.utils import timezone
from jwt.algorithms import RSAAlgorithm
from mozilla_django_oidc.utils import generate_code_challenge

from dev.test_logins import DEV_USERS

CLIENT_ID = "pendlo"
CLIENT_SECRET = "development"
KEY_ID = "development"
TOKEN_LIFETIME_SECONDS = 300


@dataclass(frozen=True)
class Grant:
    email: str
    nonce: str
    code_challenge: str
    redirect_uri: str


class IdentityProvider:
    def __init__(self, issuer: str, company_name: str, email_domain: str) -> None:
        self.issuer = issuer
        self.company_name = company_name
        self.email_domain = email_domain
        self.users = {user.email: user for user in DEV_USERS if user.email_domain == email_domain}
        self.private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self.grants: dict[str, Grant] = {}

    def get_configuration(self) -> dict[str, Any]:
        return {
            "issuer": self.issuer,
            "authorization_endpoint": f"{self.issuer}/authorize",
            "token_endpoint": f"{self.issuer}/token",
            "jwks_uri": f"{self.issuer}/jwks",
        }

    def get_key_set(self) -> dict[str, Any]:
        key = RSAAlgorithm.to_jwk(self.private_key.public_key(), as_dict=True)
        return {"keys": [{**key, "kid": KEY_ID, "alg": "RS256"}]}

    def issue_code(self, grant: Grant) -> str:
        code = secrets.token_urlsafe()
        self.grants[code] = grant
        return code

    def redeem_code(self, form: dict[str, str]) -> str | None:
        """Returns an ID token, or None if `form` does not match the code's grant."""
        grant = self.grants.pop(form["code"], None)
        if (
            grant is None
            or (form["client_id"], form["client_secret"]) != (CLIENT_ID, CLIENT_SECRET)
            or form["redirect_uri"] != grant.redirect_uri
            or generate_code_challenge(form["code_verifier"], "S256") != grant.code_challenge
        ):
            return None
        return self.sign_claims(self.build_claims(grant))

    def build_claims(self, grant: Grant) -> dict[str, Any]:
        user = self.users.get(grant.email)
        return {
            "iss": self.issuer,
            "aud": CLIENT_ID,
            "exp": int(timezone.now().timestamp()) + TOKEN_LIFETIME_SECONDS,
            "nonce": grant.nonce,
            "sub": grant.email,
            "email": grant.email,
            "email_verified": True,
            "name": user.display_name if user else "",
        }

    def sign_claims(self, claims: dict[str, Any]) -> str:
        return jwt.encode(claims, self.private_key, "RS256", headers={"kid": KEY_ID})
