"""Creates the development companies, test logins and back-office accounts."""

from django.contrib.auth.models import Group
from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from django.db import transaction

from dev.identity_provider.provider import CLIENT_ID, CLIENT_SECRET
from dev.test_logins import DEV_COMPANIES, DEV_USERS, DevPlace, DevUser
from pendlo.accounts.models import Company, Place, User

BACK_OFFICE_PASSWORD = "development"


def seed_users() -> None:
    """Creates what is missing, and keeps what was changed in the app."""
    for dev_user in DEV_USERS:
        get_or_create_dev_user(dev_user.email)
    if not User.objects.filter(username="operator").exists():
        User.objects.create_superuser("operator", BACK_OFFICE_PASSWORD)
    if not User.objects.filter(username="agent").exists():
        agent = User(username="agent", is_staff=True)
        agent.set_password(BACK_OFFICE_PASSWORD)
        agent.save()
        agent.groups.add(Group.objects.get(name="Support agents"))


@transaction.atomic
def get_or_create_dev_user(email: str) -> User:
    """Returns the user that company sign-in would give for `email`. Raises ValidationError."""
    email = email.strip().lower()
    validate_email(email)
    company = _update_or_create_company(email.rpartition("@")[2])
    user, is_new = User.objects.update_or_create(
        auth_subject=email,
        company=company,
        defaults={"email": email, "auth_issuer": company.oidc_issuer},
    )
    if is_new:
        default = DevUser(email, email.partition("@")[0].replace(".", " ").title()[:60])
        _fill_profile(user, next((login for login in DEV_USERS if login.email == email), default))
    return user


def _update_or_create_company(email_domain: str) -> Company:
    dev_companies = {company.email_domain: company for company in DEV_COMPANIES}
    if email_domain not in dev_companies:
        raise ValidationError(
            f"No development company has the domain {email_domain!r}. "
            f"Use {' or '.join(dev_companies)}."
        )
    # The issuer contains a port, which follows PORT_OFFSET.
    company, _ = Company.objects.update_or_create(
        email_domain=email_domain,
        defaults={
            "name": dev_companies[email_domain].name,
            "oidc_issuer": dev_companies[email_domain].issuer,
            "oidc_client_id": CLIENT_ID,
            "oidc_client_secret": CLIENT_SECRET,
        },
    )
    return company


def _fill_profile(user: User, dev_user: DevUser) -> None:
    user.display_name = dev_user.display_name
    if dev_user.home and dev_user.work:
        user.home_place = _create_place(user, "Home", dev_user.home)
        user.work_place = _create_place(user, "Work", dev_user.work)
        user.default_modes = list(dev_user.default_modes)
        user.is_onboarded = True
    user.save()


def _create_place(user: User, label: str, place: DevPlace) -> Place:
    return Place.objects.create(
        user=user, label=label, address=place.address, lat=place.lat, lon=place.lon
    )
