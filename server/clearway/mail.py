"""Outgoing mail."""

import logging
from email.message import EmailMessage
from http import HTTPStatus
from typing import Protocol

import aiosmtplib

from clearway.errors import ClearwayError
from clearway.settings import Settings

SMTP_TIMEOUT_S = 5

logger = logging.getLogger(__name__)


class MailUnavailableError(ClearwayError):
    code = "mail_unavailable"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class MailSender(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise MailUnavailableError."""


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_S,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("SMTP delivery through %s failed: %s", settings.smtp_host, error)
            raise MailUnavailableError(
                "The SMTP server did not accept the message; retry the request"
            ) from error
