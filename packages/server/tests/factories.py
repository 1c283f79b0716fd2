"""Factories for accounts, their API clients and their back-office forms."""

import factory
from factory.django import DjangoModelFactory
from rest_framework.test import APIClient

from pendlo.accounts.models import Company, Place, User
from pendlo.accounts.sessions import create_session_token


class CompanyFactory(DjangoModelFactory):
    class Meta:
        model = Company

    name = factory.Sequence(lambda index: f"Company {index}")
    email_domain = factory.Sequence(lambda index: f"company{index}.example")
    oidc_issuer = factory.LazyAttribute(lambda company: f"https://login.{company.email_domain}")
    oidc_client_id = "pendlo"
    oidc_client_secret = "client-secret"


class UserFactory(DjangoModelFactory):
    """Creates a new company for each user; pass `company` for colleagues."""

    class Meta:
        model = User

    company = factory.SubFactory(CompanyFactory)
    display_name = factory.Sequence(lambda index: f"User {index}")
    auth_subject = factory.Sequence(lambda index: f"user{index}")
    auth_issuer = factory.LazyAttribute(
        lambda user: user.company.oidc_issuer if user.company else ""
    )
    email = factory.LazyAttribute(
        lambda user: (
            f"{user.auth_subject}@{user.company.email_domain if user.company else 'mail.example'}"
        )
    )
    language = "en"
    is_onboarded = True


class PlaceFactory(DjangoModelFactory):
    class Meta:
        model = Place

    user = factory.SubFactory(UserFactory)
    label = "Gym"
    address = "Landstraße 12, 4020 Linz"
    lat = 48.3035
    lon = 14.2885


def create_api_client(user):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_session_token(user)}")
    return client


def build_company_form(company, **overrides):
    """Returns the back office's form. Without `is_active`, saving it deactivates the company."""
    fields = ["name", "email_domain", "oidc_issuer", "oidc_client_id"]
    return {field: getattr(company, field) for field in fields} | overrides
