"""A local SMTP server that keeps the latest sign-in code sent to each address."""

import re
from typing import Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter

from clearway.errors import NotFoundError
from clearway.schemas import ApiModel

CODE_PATTERN = re.compile(rb"^Subject: (\d{6}) ", re.MULTILINE)


class ReceivedCode(ApiModel):
    email: str
    code: str


class MailSink:
    """Listens on 127.0.0.1:`port` for the duration of a `with` block."""

    def __init__(self, port: int, *, prints_codes: bool = False) -> None:
        self.port = port
        self._prints_codes = prints_codes
        self._code_by_email: dict[str, ReceivedCode] = {}
        self._latest_code: ReceivedCode | None = None
        self._controller = Controller(
            self, hostname="127.0.0.1", port=port, server_hostname="localhost"
        )

    def __enter__(self) -> Self:
        self._controller.start()
        return self

    def __exit__(self, *_: object) -> None:
        self._controller.stop()

    # aiosmtpd finds this hook by its name.
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        if match := CODE_PATTERN.search(envelope.original_content or b""):
            for email in envelope.rcpt_tos:
                self._latest_code = ReceivedCode(email=email, code=match[1].decode())
                self._code_by_email[email] = self._latest_code
                if self._prints_codes:
                    print(f"Sign-in code for {email}: {self._latest_code.code}", flush=True)
        return "250 OK"

    def get_latest_code(self, email: str | None = None) -> ReceivedCode:
        """Return the latest code sent to `email`, or to any address if it is None."""
        code = self._code_by_email.get(email.lower()) if email else self._latest_code
        if code is None:
            raise NotFoundError(f"The mail sink has received no code for email={email}")
        return code


def create_mail_router(sink: MailSink) -> APIRouter:
    router = APIRouter(prefix="/dev/mail", include_in_schema=False)
    router.add_api_route("/latest", sink.get_latest_code)
    return router
