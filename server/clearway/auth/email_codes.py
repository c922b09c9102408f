"""Single-use six-digit codes sent by email."""

import asyncio
import secrets
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from http import HTTPStatus

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clearway.auth.models import EmailCode
from clearway.auth.sign_in import InvalidCodeError
from clearway.errors import ClearwayError
from clearway.settings import Settings

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

# OWASP's minimum Argon2id cost, on threads of its own, so that a shift signing in together takes
# bounded memory and none of the threads or connections that routing needs.
code_hasher = PasswordHash([Argon2Hasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)])
hashing_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="code_hashing")


class CodeExpiredError(ClearwayError):
    code = "code_expired"
    status_code = HTTPStatus.BAD_REQUEST


def generate_email_code() -> str:
    return str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)


def create_code_message(settings: Settings, email: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = email
    message["Subject"] = f"{code} is your Clearway code"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=settings.public_url.host)
    message.set_content(
        f"Enter this code in Clearway to sign in:\n\n{code}\n\n"
        f"It works once, for {CODE_LIFETIME_MINUTES} minutes.\n"
        "If you didn't ask for it, you can ignore this message.\n"
    )
    return message


async def hash_email_code(code: str) -> str:
    return await asyncio.wrap_future(hashing_executor.submit(code_hasher.hash, code))


async def check_email_code(code: str, code_hash: str) -> None:
    if not await asyncio.wrap_future(hashing_executor.submit(code_hasher.verify, code, code_hash)):
        raise InvalidCodeError("The code does not match")


def store_code_hash(session: Session, email: str, code_hash: str) -> None:
    """Replace any earlier code for `email`."""
    values = {
        "code_hash": code_hash,
        "attempt_count": 0,
        "expires_at": datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    statement = insert(EmailCode).values(email=email, **values)
    session.execute(statement.on_conflict_do_update(index_elements=["email"], set_=values))


def count_code_attempt(session: Session, email: str) -> str:
    """Use one attempt at the code of `email`, and return the hash to check the attempt against."""
    code_hash = session.scalar(
        update(EmailCode)
        .where(
            EmailCode.email == email,
            EmailCode.expires_at > func.now(),
            EmailCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=EmailCode.attempt_count + 1)
        .returning(EmailCode.code_hash)
    )
    if code_hash is None:
        raise CodeExpiredError("The code has expired, was used or has no attempts left")
    return code_hash


def consume_email_code(session: Session, email: str, code_hash: str) -> None:
    statement = delete(EmailCode).filter_by(email=email, code_hash=code_hash)
    if session.scalar(statement.returning(EmailCode.email)) is None:
        raise CodeExpiredError("A concurrent request used or replaced the code")
