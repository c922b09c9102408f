import pytest
from sqlalchemy import select

from clearway.console.models import AuditEntry
from clearway.imagery import console
from clearway.imagery.models import StreetPhoto
from clearway.imagery.signed_urls import create_signed_path


def upload_files(client, content_by_name):
    files = [("photos", (name, content)) for name, content in content_by_name.items()]
    return client.post("/console/imagery", files=files)


def list_photos(session):
    return session.execute(select(StreetPhoto.file_name, StreetPhoto.organisation_id)).all()


def list_audit_actions(session, subject):
    return session.scalars(select(AuditEntry.action).filter_by(subject=subject)).all()


def test_upload_belongs_to_the_organisation(console_client, create_photo, session, organisation):
    upload_files(console_client, {"gate.jpg": create_photo()})

    assert list_photos(session) == [("gate.jpg", organisation.id)]


def test_upload_is_audited(console_client, create_photo, session):
    upload_files(console_client, {"gate.jpg": create_photo()})

    assert list_audit_actions(session, "gate.jpg") == ["Uploaded a street photo"]


def test_each_file_of_an_upload_has_its_own_outcome(console_client, create_photo):
    files = {"good.jpg": create_photo(), "plain.jpg": create_photo(exif=b""), "notes.txt": b"text"}

    page = upload_files(console_client, files).text

    assert "Added 1 photo." in page
    assert "plain.jpg</strong><small>It has no GPS position." in page
    assert "notes.txt</strong><small>It is not a JPEG" in page


def test_file_name_stays_text(console_client, create_photo):
    page = upload_files(console_client, {"../<b>gate.jpg": create_photo()}).text

    assert "../&lt;b&gt;gate.jpg" in page
    assert "<b>" not in page


@pytest.mark.parametrize(("file_count", "expected"), [(0, "at least one"), (21, "at most 20")])
def test_file_count_is_limited(console_client, file_count, expected):
    response = upload_files(console_client, {f"{index}.jpg": b"x" for index in range(file_count)})

    assert response.status_code == 422
    assert expected in response.text


def test_upload_past_the_quota_is_refused(console_client, create_photo, monkeypatch):
    monkeypatch.setattr(console, "MAX_PHOTOS_PER_ORGANISATION", 1)
    upload_files(console_client, {"first.jpg": create_photo((0, 0))})

    response = upload_files(console_client, {"second.jpg": create_photo((0, 50))})

    assert "Delete some first" in response.text


def test_deleted_photo_is_no_longer_served(console_client, store_photo, organisation, settings):
    photo = store_photo("gate.jpg", organisation.id)

    console_client.post(f"/console/imagery/{photo.id}/delete")

    assert console_client.get(create_signed_path(settings, photo.id)).status_code == 404


def test_deletion_is_audited(console_client, store_photo, organisation, session):
    photo = store_photo("gate.jpg", organisation.id)

    console_client.post(f"/console/imagery/{photo.id}/delete")

    assert list_audit_actions(session, "gate.jpg") == ["Deleted a street photo"]


def test_list_omits_photos_of_another_organisation(
    console_client, store_photo, create_organisation
):
    store_photo("theirs.jpg", create_organisation().id)

    assert "No photos yet" in console_client.get("/console/imagery").text


def test_photo_of_another_organisation_cannot_be_deleted(
    console_client, store_photo, create_organisation, session
):
    photo = store_photo("theirs.jpg", create_organisation().id)

    response = console_client.post(f"/console/imagery/{photo.id}/delete")

    assert response.status_code == 404
    assert len(list_photos(session)) == 1
