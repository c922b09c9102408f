"""FastAPI dependencies that every domain uses."""

from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from clearway.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


def get_database_session(connection: HTTPConnection) -> Iterator[Session]:
    """Yield the request's session. It commits before the response is sent, or rolls back."""
    with connection.app.state.session_factory() as session:
        yield session
        session.commit()


AppSettings = Annotated[Settings, Depends(get_settings)]
DatabaseSession = Annotated[Session, Depends(get_database_session, scope="function")]
