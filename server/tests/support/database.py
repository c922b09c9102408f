from sqlalchemy import text


def close_other_connections(session):
    """End every other connection to the test database, as a restart of PostgreSQL would."""
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )
    )
