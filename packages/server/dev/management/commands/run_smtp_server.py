"""Runs a local SMTP server that saves each e-mail as a file and prints its subject."""

import email
import email.policy
import threading
import uuid
from contextlib import suppress
from pathlib import Path
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope
from django.conf import settings
from django.core.management.base import BaseCommand, OutputWrapper

from dev.ports import SMTP_PORT


class DirectoryHandler:
    def __init__(self, directory: Path, output: OutputWrapper) -> None:
        self.directory = directory
        self.output = output

    async def handle_DATA(self, server: Any, session: Any, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        path = self.directory / f"{uuid.uuid4().hex[:8]}.eml"
        path.write_bytes(content)
        self.output.write(f"To {message['To']}: {message['Subject']} ({path})")
        self.output.flush()
        return "250 OK"


class Command(BaseCommand):
    help = __doc__
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        directory = settings.DATA_DIRECTORY / "mail"
        directory.mkdir(parents=True, exist_ok=True)
        handler = DirectoryHandler(directory, self.stdout)
        Controller(handler, hostname="127.0.0.1", port=SMTP_PORT).start()
        with suppress(KeyboardInterrupt):
            threading.Event().wait()
