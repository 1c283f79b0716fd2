"""Operators manage companies, commuters and back-office accounts."""

import pytest

from pendlo.accounts.models import Company, Session, User
from tests.factories import UserFactory, build_company_form, create_api_client


def test_operator_adds_a_company(operator_client, provider_server):
    form = build_company_form(
        Company.objects.get(), email_domain="Papier.Example", oidc_client_secret="secret"
    )

    operator_client.post("/admin/accounts/company/add/", form)

    assert Company.objects.get(email_domain="papier.example").oidc_client_secret == "secret"


def test_issuer_without_a_discovery_document_is_refused(operator_client, refusing_port):
    company = UserFactory().company
    form = build_company_form(company, oidc_issuer=f"http://127.0.0.1:{refusing_port}")

    response = operator_client.post(f"/admin/accounts/company/{company.id}/change/", form)

    assert list(response.context["adminform"].form.errors) == ["oidc_issuer"]


def test_empty_client_secret_keeps_the_stored_one(operator_client):
    company = UserFactory().company
    url = f"/admin/accounts/company/{company.id}/change/"

    operator_client.post(url, build_company_form(company, name="Renamed", oidc_client_secret=""))

    assert Company.objects.get(name="Renamed").oidc_client_secret == company.oidc_client_secret


def test_client_secret_is_never_shown(operator_client):
    company = UserFactory().company

    page = operator_client.get(f"/admin/accounts/company/{company.id}/change/").text

    assert company.oidc_client_id in page
    assert company.oidc_client_secret not in page


def test_deactivating_a_company_ends_its_sessions(operator_client):
    user, other_user = UserFactory.create_batch(2)
    create_api_client(user)
    create_api_client(other_user)

    operator_client.post(
        f"/admin/accounts/company/{user.company_id}/change/", build_company_form(user.company)
    )

    assert Session.objects.get().user == other_user


def test_deactivating_a_user_ends_their_sessions(operator_client):
    user = UserFactory()
    create_api_client(user)

    operator_client.post(f"/admin/accounts/user/{user.id}/change/", {})

    assert not User.objects.get(id=user.id).is_active
    assert not Session.objects.exists()


def test_added_account_can_log_in_to_the_back_office(operator_client):
    password = "a long passphrase"
    form = {"username": "agent", "password1": password, "password2": password}
    operator_client.post("/admin/accounts/backofficeaccount/add/", form)
    operator_client.logout()

    operator_client.post("/admin/login/", {"username": "agent", "password": password})

    assert operator_client.get("/admin/").status_code == 200


@pytest.mark.parametrize("model_name", ["company", "user", "backofficeaccount"])
def test_list_page_renders(operator_client, model_name):
    UserFactory()

    response = operator_client.get(f"/admin/accounts/{model_name}/")

    assert response.context["cl"].result_count == 1


def test_login_attempts_are_limited(db, client):
    statuses = [client.post("/admin/login/", {"username": "a"}).status_code for _ in range(11)]

    assert statuses == [200] * 10 + [429]
