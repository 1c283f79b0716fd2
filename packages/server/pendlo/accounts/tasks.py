"""Periodic clean-up of expired sign-in data."""

from celery import shared_task
from django.core.management import call_command
from django.utils import timezone

from pendlo.accounts.models import Session, SignInRequest


@shared_task
def delete_expired_sessions() -> None:
    now = timezone.now()
    Session.objects.filter(expires_at__lte=now).delete()
    SignInRequest.objects.filter(expires_at__lte=now).delete()
    # The cookie sessions of the sign-in browser and the back office.
    call_command("clearsessions")
