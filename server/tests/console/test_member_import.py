import html
import json
import re

import pytest

from clearway.organisations import member_import
from clearway.organisations.members import find_member, remove_member

PUMP_EMAIL = "pump@ambulance.example"


def upload_file(console_client, text):
    files = {"file": ("members.csv", text.encode())}
    return console_client.post("/console/members/import", files=files)


def confirm_import(console_client, preview):
    members_json = html.unescape(re.search(r'name="members_json" value="(.*?)"', preview.text)[1])
    return console_client.post("/console/members/import/confirm", {"members_json": members_json})


def test_preview_adds_no_member(console_client, session, organisation):
    preview = upload_file(console_client, f"email\n{PUMP_EMAIL}")

    assert "Import 1 member" in preview.text
    assert find_member(session, organisation.id, PUMP_EMAIL) is None


def test_spreadsheet_export_is_imported(console_client, session, organisation):
    text = (
        "\ufeffStaff list;;;\r\n;;;\r\n"
        "Forename;SURNAME;E-mail Address;Role\r\n"
        "Criw;Tân;Pump@Ambulance.example;Admin\r\n;;;\r\n"
    )

    confirm_import(console_client, upload_file(console_client, text))

    member = find_member(session, organisation.id, PUMP_EMAIL)
    assert (member.name, member.role) == ("Criw Tân", "administrator")


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("crew,member", "not a valid email address"),
        (",member", "The email cell is empty"),
        ("crew@fire.example,member", "must end in @ambulance.example"),
        ("crew@ambulance.example,Paramedic", "use “member” or “administrator”"),
        (f"{PUMP_EMAIL},member", "is already on line 2"),
    ],
)
def test_preview_explains_bad_row(console_client, row, expected_message):
    page = upload_file(console_client, f"email,role\n{PUMP_EMAIL},member\n{row}").text

    assert expected_message in page
    assert "Line 3" in page


def test_import_does_not_restore_removed_member(console_client, session, member):
    remove_member(session, member)
    session.commit()

    page = upload_file(console_client, f"email\n{member.email}").text

    assert "was removed" in page
    assert "No one to add" in page


def test_repeated_confirmation_adds_nothing(console_client):
    preview = upload_file(console_client, f"email\n{PUMP_EMAIL}")
    confirm_import(console_client, preview)

    assert "Imported 0 members" in confirm_import(console_client, preview).text


def test_confirmation_checks_domains_again(console_client):
    form = {"members_json": json.dumps([{"email": "crew@fire.example"}])}

    assert console_client.post("/console/members/import/confirm", form).status_code == 422


def test_confirmation_checks_row_count_again(console_client):
    rows = [{"email": PUMP_EMAIL}] * (member_import.MAX_IMPORT_ROW_COUNT + 1)
    form = {"members_json": json.dumps(rows)}

    assert console_client.post("/console/members/import/confirm", form).status_code == 422


def test_file_without_email_column_is_explained(console_client):
    assert "needs a header row" in upload_file(console_client, "name\nPump").text


def test_row_count_is_limited(console_client, monkeypatch):
    monkeypatch.setattr(member_import, "MAX_IMPORT_ROW_COUNT", 1)

    response = upload_file(console_client, f"email\n{PUMP_EMAIL}\ncrew@ambulance.example")

    assert "Split it into smaller files" in response.text


def test_oversized_file_gives_error_page(console_client):
    response = upload_file(console_client, "x" * 3_000_000)

    assert response.status_code == 413
    assert "That file is too large" in response.text
