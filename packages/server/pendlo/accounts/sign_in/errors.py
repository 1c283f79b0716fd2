"""The reasons for which a sign-in fails. The app translates each code."""

from django.db import models

from pendlo.common.errors import ApiError


class SignInFailure(models.TextChoices):
    UNKNOWN_DOMAIN = "unknown_domain"
    CANCELLED = "sign_in_cancelled"
    EXPIRED = "sign_in_expired"
    REJECTED = "sign_in_rejected"
    WRONG_COMPANY = "wrong_company"
    DEACTIVATED = "account_deactivated"
    PROVIDER_UNAVAILABLE = "provider_unavailable"


class SignInError(ApiError):
    def __init__(self, failure: SignInFailure, message: str, *, field: str | None = None) -> None:
        super().__init__(failure.value, message, field=field)
        self.status_code = 503 if failure is SignInFailure.PROVIDER_UNAVAILABLE else 400
