from contextlib import contextmanager

from sqlalchemy import text

from dev.database import connect_to_server, get_database_name


def close_other_connections(session):
    """End every other connection to the test database, as a restart of PostgreSQL would."""
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )
    )


@contextmanager
def refuse_connections(database_url):
    statement = f"ALTER DATABASE {get_database_name(database_url)} ALLOW_CONNECTIONS"
    with connect_to_server(database_url) as connection:
        connection.execute(f"{statement} false")
        try:
            yield
        finally:
            connection.execute(f"{statement} true")
