"""The SQLAlchemy engine and the declarative base of every model."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from enum import StrEnum
from select import POLLIN, poll
from typing import Any

import psycopg
from sqlalchemy import (
    URL,
    Connection,
    DateTime,
    Engine,
    Enum,
    MetaData,
    Select,
    Text,
    create_engine,
    event,
    func,
    make_url,
    select,
)
from sqlalchemy.exc import DisconnectionError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm import DeclarativeBase, Session, registry

from clearway.settings import StorageSettings

# Keepalives reveal within a minute a connection whose server disappeared without closing it.
CONNECTION_OPTIONS = {
    "connect_timeout": "5",
    "keepalives_idle": "30",
    "keepalives_interval": "10",
    "keepalives_count": "3",
}
POOL_SIZE = 20
POOL_TIMEOUT_S = 5
MAX_ENUM_VALUE_LENGTH = 32

DATABASE_UNAVAILABLE_ERRORS = (OperationalError, PoolTimeoutError)

CONSTRAINT_NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text},
    )


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a column type that stores the values of `enum_class` as plain strings."""
    return Enum(
        enum_class,
        native_enum=False,
        length=MAX_ENUM_VALUE_LENGTH,
        values_callable=lambda members: [member.value for member in members],
    )


def get_sqlalchemy_url(database_url: str) -> URL:
    """Return the plain `postgresql://` address `database_url` with the psycopg 3 driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def check_connection_is_open(connection: psycopg.Connection, *_: object) -> None:
    """Detect a connection that the server has closed, without the round trip of a ping.

    The socket of an idle connection is readable only if it holds a fatal error or its end.
    """
    poller = poll()
    poller.register(connection.fileno(), POLLIN)
    if poller.poll(0):
        raise DisconnectionError("The server has closed the connection")


def create_database_engine(database_url: str) -> Engine:
    """Create an engine whose pool replaces the connections that a database restart has closed."""
    engine = create_engine(
        get_sqlalchemy_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_S,
        # The connection used last has its statements prepared and its caches filled.
        pool_use_lifo=True,
        # Parameters hold coordinates and search text, which must not reach a log.
        hide_parameters=True,
        connect_args=CONNECTION_OPTIONS,
    )
    event.listen(engine, "checkout", check_connection_is_open)
    return engine


def configure_connections(engine: Engine, **parameters: str) -> None:
    """Set PostgreSQL's run-time `parameters` on each connection that `engine` opens."""

    @event.listens_for(engine, "connect")
    def set_parameters(connection: psycopg.Connection, _record: object) -> None:
        for name, value in parameters.items():
            connection.execute("SELECT set_config(%s, %s, false)", [name, value])
        connection.commit()


def summarise_database_error(error: Exception) -> str:
    """Return the first line. The others hold the statement, and can quote a row's values."""
    return str(error).partition("\n")[0]


def connect_with_autocommit(engine: Engine) -> Connection:
    """Return a connection for a statement that must persist even if its request then fails."""
    return engine.connect().execution_options(isolation_level="AUTOCOMMIT")


def count_rows(session: Session, statement: Select[Any]) -> int:
    rows = statement.order_by(None).subquery()
    return session.scalars(select(func.count()).select_from(rows)).one()


@contextmanager
def open_session(settings: StorageSettings) -> Iterator[Session]:
    """Yield a session for one command or task, and commit it unless the block raises."""
    engine = create_database_engine(settings.database_url)
    try:
        with Session(engine, expire_on_commit=False) as session:
            yield session
            session.commit()
    finally:
        engine.dispose()
