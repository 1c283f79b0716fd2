"""Deletes the screenshots of deleted accounts."""

from celery import shared_task

from pendlo.support.models import SupportTicket


@shared_task
def delete_anonymized_screenshots() -> None:
    for ticket in SupportTicket.objects.filter(user=None).exclude(screenshot=""):
        ticket.screenshot.delete()
