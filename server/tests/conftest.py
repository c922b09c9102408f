import os
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from clearway.accounts.models import User
from clearway.app import create_app
from clearway.auth.schemas import Device
from clearway.auth.sessions import create_device_session, create_session_token
from clearway.console.dependencies import SESSION_COOKIE_NAME
from clearway.console.sessions import create_console_session, create_console_token
from clearway.database import Base, create_database_engine
from clearway.entitlements.models import PersonalEntitlement
from clearway.entitlements.schemas import EntitlementSource
from clearway.mail import SmtpMailSender
from clearway.model_registry import import_all_models
from clearway.organisations.members import appoint_administrator, find_member
from clearway.organisations.models import Member, Organisation, OrganisationDomain
from clearway.settings import Settings, StorageSettings
from dev.database import create_database, drop_database, migrate_database, replace_database_name
from dev.fake_purchase_verifier import FakePurchaseVerifier
from dev.mail_sink import MailSink
from dev.oidc_provider import CLIENT_ID, CLIENT_SECRET, create_oidc_provider
from dev.ports import find_free_port
from tests.support.servers import serve_app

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
    app = create_app(settings, SmtpMailSender(settings), FakePurchaseVerifier())
    yield app
    app.state.engine.dispose()


@pytest.fixture
def client(app):
    with TestClient(app, base_url="https://testserver") as client:
        yield client


@pytest.fixture
def create_organisation(session):
    def create(domain=None, **fields):
        defaults = {
            "name": "Test Ambulance Service",
            "seat_limit": 10,
            "licence_expires_at": datetime.now(UTC) + timedelta(days=365),
            "oidc_issuer": "https://identity.example",
            "oidc_client_id": CLIENT_ID,
            "oidc_client_secret": CLIENT_SECRET,
            "domains": [OrganisationDomain(name=domain or f"{uuid4().hex}.example")],
        }
        organisation = Organisation(**defaults | fields)
        session.add(organisation)
        session.commit()
        return organisation

    return create


@pytest.fixture
def organisation(create_organisation):
    return create_organisation("ambulance.example")


@pytest.fixture
def create_user(session):
    """Create a member of `organisation`, or else a personal user, in trial if `entitled`."""

    def create(email=None, *, organisation=None, entitled=True):
        domain = organisation.domain_names[0] if organisation else "personal.example"
        user = User(
            email=email or f"{uuid4().hex}@{domain}",
            organisation_id=organisation.id if organisation else None,
        )
        session.add(user)
        session.flush()
        if organisation:
            session.add(Member(organisation_id=organisation.id, email=user.email))
        elif entitled:
            expires_at = datetime.now(UTC) + timedelta(days=14)
            source = EntitlementSource.TRIAL
            session.add(PersonalEntitlement(user_id=user.id, source=source, expires_at=expires_at))
        session.commit()
        return user

    return create


@pytest.fixture
def user(create_user):
    return create_user()


@pytest.fixture
def create_auth_headers(session, settings):
    """Sign `user` in on a new device and return its request headers."""

    def create(user):
        device = Device(id=uuid4().hex, name="Test phone")
        device_session = create_device_session(session, user.id, device)
        session.commit()
        return {"Authorization": f"Bearer {create_session_token(settings, device_session)}"}

    return create


@pytest.fixture
def create_client(app, client):
    """Create another client, with its own headers and cookies, of the app that `client` started."""

    def create(**options):
        other_client = TestClient(app, base_url="https://testserver", **options)
        other_client.portal = client.portal
        other_client.app_state.update(client.app_state)
        return other_client

    return create


@pytest.fixture
def signed_in_client(create_client, create_auth_headers, user):
    return create_client(headers=create_auth_headers(user))


@pytest.fixture
def create_console_client(create_client, session, settings):
    """Sign admin@DOMAIN of `organisation` in to the console. `post` adds the CSRF form field."""

    def create(organisation):
        email = f"admin@{organisation.domain_names[0]}"
        administrator = appoint_administrator(session, organisation.id, email)
        console_session = create_console_session(session, administrator)
        session.commit()
        token = create_console_token(settings, console_session)
        csrf_field = {"csrf_token": console_session.csrf_token}
        console_client = create_client(cookies={SESSION_COOKIE_NAME: token})

        def post_form(url, data=None, **options):
            return console_client.request("POST", url, data=csrf_field | (data or {}), **options)

        console_client.post = post_form
        return console_client

    return create


@pytest.fixture
def console_client(create_console_client, organisation):
    return create_console_client(organisation)


@pytest.fixture
def mail_sink(settings):
    settings.smtp_port = find_free_port()
    with MailSink(settings.smtp_port) as sink:
        yield sink


@pytest.fixture(scope="session")
def oidc_issuer():
    port = find_free_port()
    issuer = f"http://127.0.0.1:{port}"
    with serve_app(create_oidc_provider(issuer), port):
        yield issuer


@pytest.fixture
def sso_organisation(session, organisation, oidc_issuer):
    """`organisation`, with a running identity provider."""
    organisation.oidc_issuer = oidc_issuer
    session.commit()
    return organisation


@pytest.fixture
def member_user(create_user, organisation):
    return create_user("crew@ambulance.example", organisation=organisation)


@pytest.fixture
def member(session, organisation, member_user):
    return find_member(session, organisation.id, member_user.email)


@pytest.fixture
def member_client(create_client, create_auth_headers, member_user):
    return create_client(headers=create_auth_headers(member_user))
