"""Support agents read and answer tickets, and see nothing else."""

import pytest
from django.contrib.auth.models import Group

from pendlo.accounts.models import User
from pendlo.mail.models import OutgoingEmail
from pendlo.support.models import SupportTicket
from tests.support.ticket_requests import encode_image, submit_ticket


@pytest.fixture
def agent(db):
    agent = User.objects.create(username="agent", is_staff=True)
    agent.groups.add(Group.objects.get(name="Support agents"))
    return agent


@pytest.fixture
def agent_client(client, agent):
    client.force_login(agent)
    return client


@pytest.fixture
def ticket_url(api_client):
    ticket = submit_ticket(api_client, encode_image()).json()
    return f"/admin/support/supportticket/{ticket['id']}"


def test_ticket_text_is_escaped(agent_client, ticket_url):
    assert "&lt;platform&gt;" in agent_client.get(f"{ticket_url}/change/").text


def test_agent_sees_the_screenshot(agent_client, ticket_url):
    page = agent_client.get(f"{ticket_url}/change/").text

    assert f'<img src="{ticket_url}/screenshot"' in page
    assert agent_client.get(f"{ticket_url}/screenshot")["Content-Type"] == "image/jpeg"


def test_answerable_tickets_are_listed_first(agent_client, user):
    anonymized = SupportTicket.objects.create(user=None)
    answered = SupportTicket.objects.create(user=user, state="answered")
    answerable = SupportTicket.objects.create(user=user)

    response = agent_client.get("/admin/support/supportticket/")

    assert list(response.context["cl"].result_list) == [answerable, answered, anonymized]


def test_agent_finds_a_ticket_by_its_reference(agent_client, api_client, ticket_url):
    reference = submit_ticket(api_client).json()["reference"]

    response = agent_client.get("/admin/support/supportticket/", {"q": reference})

    assert [ticket.reference for ticket in response.context["cl"].result_list] == [reference]


@pytest.mark.parametrize(("language", "expected_text"), [("en", "Your"), ("de", "Deine")])
def test_reply_is_mailed_in_the_users_language(
    agent_client, user, ticket_url, language, expected_text
):
    User.objects.filter(id=user.id).update(language=language)

    agent_client.post(f"{ticket_url}/change/", {"reply": "It's fixed."})

    email = OutgoingEmail.objects.get(recipient=user.email)
    assert email.body.startswith("It's fixed.")
    assert expected_text in email.subject


def test_reply_marks_the_ticket_answered(agent_client, api_client, ticket_url):
    agent_client.post(f"{ticket_url}/change/", {"reply": "It's fixed."})

    assert api_client.get("/support").json()["results"][0]["state"] == "answered"


def test_answered_ticket_is_read_only(agent_client, user, ticket_url):
    for reply in ("First", "Second"):
        agent_client.post(f"{ticket_url}/change/", {"reply": reply})

    assert OutgoingEmail.objects.filter(recipient=user.email).count() == 1
    assert "First" in agent_client.get(f"{ticket_url}/change/").text


def test_agent_sees_tickets_only(agent_client):
    apps = agent_client.get("/admin/").context["app_list"]

    assert [app["app_label"] for app in apps] == ["support"]
    assert agent_client.get("/admin/accounts/user/").status_code == 403


def test_screenshot_needs_the_ticket_permission(agent_client, agent, ticket_url):
    agent.groups.clear()

    assert agent_client.get(f"{ticket_url}/screenshot").status_code == 403
