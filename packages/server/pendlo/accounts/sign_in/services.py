"""The steps of a sign-in: request, start in the browser, identity, and redeeming the code."""

import hashlib
import secrets
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework import serializers

from pendlo.accounts.models import MAX_DISPLAY_NAME_LENGTH, Company, SignInRequest, User
from pendlo.accounts.sign_in.errors import SignInError, SignInFailure
from pendlo.accounts.sign_in.provider import Claims, discover_endpoints

REQUEST_LIFETIME = timedelta(minutes=15)
CODE_LIFETIME = timedelta(seconds=60)


class IdentityClaimsSerializer(serializers.Serializer[Any]):
    sub = serializers.CharField(max_length=255, trim_whitespace=False)
    email = serializers.EmailField(max_length=254)
    # Microsoft Entra omits this claim.
    email_verified = serializers.BooleanField(default=True)
    name = serializers.CharField(default="", allow_blank=True, allow_null=True)


def create_sign_in_request(email: str, redirect_uri: str) -> tuple[SignInRequest, str]:
    """Returns the request and its verifier, which only the requesting app receives."""
    domain = _get_domain(email)
    company = Company.objects.filter(email_domain=domain).first()
    if company is None:
        raise SignInError(
            SignInFailure.UNKNOWN_DOMAIN, f"No company has the domain {domain}.", field="email"
        )
    if not company.is_active:
        raise SignInError(SignInFailure.DEACTIVATED, "The company is deactivated.")
    # An unreachable provider is reported in the app, before the browser opens.
    discover_endpoints(company.oidc_issuer)
    verifier = secrets.token_urlsafe()
    sign_in_request = SignInRequest.objects.create(
        company=company,
        email=email,
        redirect_uri=redirect_uri,
        verifier_hash=_hash_secret(verifier),
        expires_at=timezone.now() + REQUEST_LIFETIME,
    )
    return sign_in_request, verifier


def start_sign_in(request_id: UUID) -> None:
    """Consumes the request's single-use authorization URL."""
    updated_count = SignInRequest.objects.filter(
        id=request_id, is_started=False, expires_at__gt=timezone.now()
    ).update(is_started=True)
    if updated_count == 0:
        raise SignInError(SignInFailure.EXPIRED, "The authorization URL is used or expired.")


@transaction.atomic
def issue_sign_in_code(sign_in_request: SignInRequest, claims: Claims) -> str:
    """Binds the request to the user that `claims` identify, and returns a single-use code."""
    user = _save_user(sign_in_request.company, claims)
    _require_active_account(user)
    code = secrets.token_urlsafe()
    now = timezone.now()
    updated_count = SignInRequest.objects.filter(id=sign_in_request.id, expires_at__gt=now).update(
        user=user, code_hash=_hash_secret(code), expires_at=now + CODE_LIFETIME
    )
    if updated_count == 0:
        raise SignInError(SignInFailure.EXPIRED, "The sign-in request has expired.")
    return code


@transaction.atomic
def redeem_sign_in_code(code: str, verifier: str) -> User:
    sign_in_request = (
        SignInRequest.objects.select_for_update()
        .filter(
            code_hash=_hash_secret(code),
            verifier_hash=_hash_secret(verifier),
            expires_at__gt=timezone.now(),
        )
        .first()
    )
    if sign_in_request is None or sign_in_request.user is None:
        raise SignInError(SignInFailure.EXPIRED, "The code is used, expired or another app's.")
    _require_active_account(sign_in_request.user)
    sign_in_request.delete()
    return sign_in_request.user


def _save_user(company: Company, claims: Claims) -> User:
    serializer = IdentityClaimsSerializer(data=claims)
    if not serializer.is_valid():
        raise SignInError(SignInFailure.REJECTED, f"Invalid claims: {list(serializer.errors)}.")
    identity = serializer.validated_data
    if not identity["email_verified"]:
        raise SignInError(SignInFailure.REJECTED, "The email_verified claim is false.")
    if _get_domain(identity["email"]) != company.email_domain:
        raise SignInError(
            SignInFailure.WRONG_COMPANY, f"The email claim is not in {company.email_domain}."
        )
    current_values = {"email": identity["email"].lower(), "company": company}
    display_name = " ".join((identity["name"] or "").split())[:MAX_DISPLAY_NAME_LENGTH]
    user, _ = User.objects.update_or_create(
        auth_issuer=company.oidc_issuer,
        auth_subject=identity["sub"],
        defaults=current_values,
        create_defaults={**current_values, "display_name": display_name},
    )
    return user


def _require_active_account(user: User) -> None:
    if not user.is_active or (user.company is not None and not user.company.is_active):
        raise SignInError(SignInFailure.DEACTIVATED, "The user or their company is deactivated.")


def _get_domain(email: str) -> str:
    return email.rpartition("@")[2].lower()


def _hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()
