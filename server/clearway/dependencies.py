"""FastAPI dependencies that every domain uses."""

from collections.abc import Callable, Iterator
from typing import Annotated, TypeVar

from anyio import CapacityLimiter, to_thread
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from clearway.database import POOL_SIZE
from clearway.entitlements.purchase_verifier import PurchaseVerifier
from clearway.mail import MailSender
from clearway.settings import Settings

# A request's session keeps its connection while the request waits for a thread. If sessions could
# exhaust the pool, every thread could block on the pool and leave none for the sessions to finish
# on. The reserved connections are only borrowed within one thread call, so they always return.
RESERVED_CONNECTION_COUNT = 4
MAX_CONCURRENT_SESSIONS = POOL_SIZE - RESERVED_CONNECTION_COUNT
MAX_CONCURRENT_TRANSACTIONS = 6

ResultT = TypeVar("ResultT")

transaction_limiter = CapacityLimiter(MAX_CONCURRENT_TRANSACTIONS)


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_engine(connection: HTTPConnection) -> Engine:
    engine: Engine = connection.app.state.engine
    return engine


async def get_mail_sender(connection: HTTPConnection) -> MailSender:
    mail_sender: MailSender = connection.app.state.mail_sender
    return mail_sender


async def get_purchase_verifier(connection: HTTPConnection) -> PurchaseVerifier:
    purchase_verifier: PurchaseVerifier = connection.app.state.purchase_verifier
    return purchase_verifier


def get_database_session(connection: HTTPConnection) -> Iterator[Session]:
    """Yield the request's session. It commits before the response is sent, or rolls back."""
    with connection.app.state.session_factory() as session:
        yield session
        session.commit()


async def run_in_transaction(engine: Engine, operation: Callable[[Session], ResultT]) -> ResultT:
    """Run and commit `operation` on a thread.

    This takes one switch of thread, where an endpoint with `DatabaseSession` takes four, and holds
    no connection while the endpoint waits for SMTP or an identity provider.
    """

    def run_operation() -> ResultT:
        with Session(engine, expire_on_commit=False) as session, session.begin():
            return operation(session)

    return await to_thread.run_sync(run_operation, limiter=transaction_limiter)


AppSettings = Annotated[Settings, Depends(get_settings)]
AppMailSender = Annotated[MailSender, Depends(get_mail_sender)]
AppPurchaseVerifier = Annotated[PurchaseVerifier, Depends(get_purchase_verifier)]
DatabaseEngine = Annotated[Engine, Depends(get_engine)]
DatabaseSession = Annotated[
    Session,
    Depends(get_database_session, scope="function", max_concurrency=MAX_CONCURRENT_SESSIONS),
]
