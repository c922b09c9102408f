from datetime import UTC, datetime

from sqlalchemy import select

from clearway.database import Base


def list_tables_containing(session, text):
    tables = Base.metadata.sorted_tables
    return [table.name for table in tables if text in str(session.execute(select(table)).all())]


def test_every_user_id_column_cascades_from_users(engine):
    columns = [table.c.user_id for table in Base.metadata.sorted_tables if "user_id" in table.c]

    for column in columns:
        assert {key.ondelete for key in column.foreign_keys} == {"CASCADE"}, column


def test_deletion_leaves_no_row_with_id_or_address(signed_in_client, session, user, mail_sink):
    share_event = {"id": "1", "at": datetime.now(UTC).isoformat(), "lat": 51.5, "lon": -0.2}
    signed_in_client.post("/share-events", json=share_event).raise_for_status()
    signed_in_client.post("/receipts", json={"receipt": "fake-receipt:1"}).raise_for_status()
    signed_in_client.post("/auth/email/request", json={"email": user.email}).raise_for_status()

    signed_in_client.delete("/account")

    assert list_tables_containing(session, user.email) == []
    # The request counter expires within a minute.
    assert list_tables_containing(session, str(user.id)) == ["rate_limit_counters"]


def test_deletion_revokes_every_device(signed_in_client, client, user, create_auth_headers):
    other_device_headers = create_auth_headers(user)

    signed_in_client.delete("/account")

    assert client.get("/account", headers=other_device_headers).status_code == 401


def test_deletion_keeps_other_accounts(signed_in_client, member_client):
    signed_in_client.delete("/account")

    assert member_client.get("/account").status_code == 200
