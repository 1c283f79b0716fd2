"""Reads the deployment's outbox and what its SMTP server has received."""

from tests.helpers.local_servers import wait_until


def list_ticket_emails(deployment, ticket):
    return [
        message
        for message in deployment.smtp.messages
        if ticket["idempotencyKey"] in message.get_body().get_content()
    ]


def wait_for_empty_outbox(deployment):
    query = "SELECT id FROM mail_outgoingemail"
    wait_until(lambda: not deployment.postgres.run_query(query), timeout_seconds=120)
