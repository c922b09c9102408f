import os

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from clearway.app import create_app
from clearway.database import Base, create_database_engine
from clearway.model_registry import import_all_models
from clearway.settings import Settings, StorageSettings
from dev.database import create_database, drop_database, migrate_database, replace_database_name

pytest_plugins = ["tests.support.osm"]


@pytest.fixture(scope="session")
def database_url():
    """A migrated database that belongs to this pytest process."""
    url = replace_database_name(StorageSettings().database_url, f"clearway_test_{os.getpid()}")
    create_database(url)
    try:
        migrate_database(url)
        yield url
    finally:
        drop_database(url)


@pytest.fixture(scope="session")
def engine(database_url):
    import_all_models()
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def settings(database_url, engine, tmp_path, monkeypatch):
    """Settings for an empty database and data directory, also exported for commands and tasks.

    Tests commit, because concurrency and NOTIFY cannot be tested inside one transaction, so the
    tables are emptied afterwards.
    """
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("DATA_DIRECTORY", str(tmp_path / "data"))
    yield Settings(
        secret_key="test-secret-key-of-at-least-32-characters",
        public_url="https://testserver",
        mail_from="sign-in@clearway.example",
        smtp_host="127.0.0.1",
        smtp_security="none",
    )
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def session(engine, settings):
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def app(settings):
    app = create_app(settings)
    yield app
    app.state.engine.dispose()


@pytest.fixture
def client(app):
    with TestClient(app, base_url="https://testserver") as client:
        yield client
