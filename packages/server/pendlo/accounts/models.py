"""Companies, users, their saved places and their sessions."""

import uuid
from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.contrib.postgres.fields import ArrayField
from django.core.validators import DomainNameValidator
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from pendlo.common.choices import Mode
from pendlo.routing.geometry import Point

MAX_DISPLAY_NAME_LENGTH = 60


class Language(models.TextChoices):
    ENGLISH = "en"
    GERMAN = "de"


class Company(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    name = models.CharField(max_length=120)
    email_domain = models.CharField(
        max_length=253,
        unique=True,
        validators=[DomainNameValidator()],
        help_text="The part after the @ in the company's addresses.",
    )
    oidc_issuer = models.URLField(
        "issuer", help_text="Exactly as in the provider's /.well-known/openid-configuration."
    )
    oidc_client_id = models.CharField("client ID", max_length=255)
    oidc_client_secret = models.CharField("client secret", max_length=500)
    is_active = models.BooleanField(
        default=True, help_text="Deactivating signs out all of the company's users."
    )

    class Meta:
        verbose_name_plural = "companies"
        constraints = [
            models.CheckConstraint(
                name="company_email_domain_is_lowercase",
                condition=models.Q(email_domain=Lower("email_domain")),
            )
        ]

    def __str__(self) -> str:
        return self.name

    def clean(self) -> None:
        self.email_domain = self.email_domain.lower()


class UserManager(BaseUserManager["User"]):
    def create_superuser(self, username: str, password: str | None = None) -> "User":
        user = self.model(username=username, is_staff=True, is_superuser=True)
        user.set_password(password)
        user.save()
        return user


def get_default_modes() -> list[str]:
    return list(Mode.values)


class User(AbstractBaseUser, PermissionsMixin):
    """A commuter, identified by issuer and subject, or a back-office account with a username."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    auth_issuer = models.CharField(max_length=200, blank=True)
    auth_subject = models.CharField(max_length=255, blank=True)
    email = models.EmailField(blank=True)
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, blank=True)
    company = models.ForeignKey(
        Company, models.PROTECT, null=True, blank=True, related_name="users"
    )
    home_place = models.ForeignKey(
        "Place", models.SET_NULL, null=True, blank=True, related_name="+"
    )
    work_place = models.ForeignKey(
        "Place", models.SET_NULL, null=True, blank=True, related_name="+"
    )
    default_modes = ArrayField(
        models.CharField(max_length=10, choices=Mode.choices), default=get_default_modes
    )
    language = models.CharField(max_length=2, choices=Language.choices, default=Language.GERMAN)
    ride_emails_enabled = models.BooleanField(default=True)
    ride_notifications_enabled = models.BooleanField(default=True)
    chat_notifications_enabled = models.BooleanField(default=True)
    is_onboarded = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    username = models.CharField(max_length=150, unique=True, null=True)  # noqa: DJ001
    is_staff = models.BooleanField(default=False)
    is_active = models.BooleanField(default=True, help_text="Deactivating signs the user out.")

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "username"

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="user_identity_is_unique",
                fields=["auth_issuer", "auth_subject"],
                condition=~models.Q(auth_subject=""),
            )
        ]

    def __str__(self) -> str:
        return self.username or self.email


class BackOfficeAccount(User):
    """Lists operators and support agents apart from commuters in the back office."""

    class Meta:
        proxy = True
        verbose_name = "back-office account"


class Place(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="places")
    label = models.CharField(max_length=60)
    address = models.CharField(max_length=300)
    lat = models.FloatField()
    lon = models.FloatField()
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.label

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lon)


class Session(models.Model):
    """One sign-in on one device. A bearer token is valid only while its row exists."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.id)


class SignInRequest(models.Model):
    """A company sign-in in progress. Its secrets are stored as SHA-256 hashes."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    company = models.ForeignKey(Company, models.CASCADE, related_name="+")
    email = models.EmailField()
    redirect_uri = models.CharField(max_length=200)
    verifier_hash = models.CharField(max_length=64)
    is_started = models.BooleanField(default=False)
    # Set once the provider has confirmed the identity.
    user = models.ForeignKey(User, models.CASCADE, null=True, related_name="+")
    code_hash = models.CharField(max_length=64, unique=True, null=True)  # noqa: DJ001
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.id)
