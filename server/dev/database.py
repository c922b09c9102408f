"""Creation and migration of development and test databases."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url

from clearway.settings import StorageSettings

ALEMBIC_CONFIG_PATH = Path(__file__).resolve().parents[1] / "alembic.ini"
CONNECT_TIMEOUT_S = 5


class DatabaseSetupError(Exception):
    """A prerequisite is missing. The message is one sentence that states the remedy."""


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise DatabaseSetupError("DATABASE_URL has no database name: append one, e.g. /clearway.")
    return database_name


def connect_to_server(database_url: str) -> psycopg.Connection[TupleRow]:
    """Connect to the maintenance database of the server that hosts `database_url`."""
    maintenance_url = replace_database_name(database_url, "postgres")
    try:
        return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_S)
    except psycopg.OperationalError as error:
        raise DatabaseSetupError(
            f"Cannot connect to PostgreSQL at {make_url(database_url)}: start it, or set "
            "DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/clearway."
        ) from error


def create_database(database_url: str) -> None:
    """Create the database of `database_url` unless it exists."""
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        postgis_query = "SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'"
        if connection.execute(postgis_query).fetchone() is None:
            raise DatabaseSetupError(
                "This PostgreSQL server has no PostGIS: install it (Debian package "
                f"postgresql-{connection.info.server_version // 10_000}-postgis-3, "
                "Homebrew formula postgis) and run the command again."
            )
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        try:
            connection.execute(statement.format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege as error:
            raise DatabaseSetupError(
                f"Role {connection.info.user} cannot create database {name}: "
                "put a superuser role in DATABASE_URL, which PostGIS also requires."
            ) from error


def drop_database(database_url: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_server(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(get_database_name(database_url))))


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_storage(purpose: str) -> Iterator[StorageSettings]:
    """Yield the settings of a migrated database and a data directory, which are then removed."""
    database_name = f"clearway_{purpose}_{secrets.token_hex(4)}"
    database_url = replace_database_name(StorageSettings().database_url, database_name)
    create_database(database_url)
    try:
        migrate_database(database_url)
        with TemporaryDirectory() as directory:
            yield StorageSettings(database_url=database_url, data_directory=Path(directory))
    finally:
        drop_database(database_url)
