import time
from datetime import date
from io import BytesIO

import pytest
from itsdangerous import TimestampSigner
from PIL import Image

from clearway.imagery.signed_urls import URL_LIFETIME_S
from dev.osm_document import DEFAULT_ORIGIN


def look_up_image(client):
    return client.post("/imagery/lookup", json=DEFAULT_ORIGIN.model_dump())


def test_lookup_describes_the_photo(signed_in_client, store_photo):
    store_photo(offset=(0, -20), direction_deg=0, captured_on=date(2026, 6, 18))

    image = look_up_image(signed_in_client).json()

    assert (image["capturedOn"], image["distanceM"]) == ("2026-06-18", 20)


@pytest.mark.parametrize(
    ("offset", "direction_deg", "expected_status"),
    [
        pytest.param((0, -20), 340, 200, id="just west of north"),
        pytest.param((20, 0), 270, 200, id="from the east"),
        pytest.param((0, 0), 123, 200, id="at the destination"),
        pytest.param((0, -20), 45, 404, id="out of frame"),
        pytest.param((0, -20), 180, 404, id="facing away"),
        pytest.param((0, -60), 0, 404, id="too far"),
    ],
)
def test_photo_must_be_near_and_face_the_destination(
    signed_in_client, store_photo, offset, direction_deg, expected_status
):
    store_photo(offset=offset, direction_deg=direction_deg)

    assert look_up_image(signed_in_client).status_code == expected_status


def test_centred_photo_is_preferred_to_a_nearer_one_of_the_neighbour(signed_in_client, store_photo):
    store_photo("neighbour.jpg", offset=(6, -12))
    expected = store_photo("centred.jpg", offset=(0, -20))

    assert look_up_image(signed_in_client).json()["id"] == str(expected.id)


def test_newer_photo_of_the_same_view_is_preferred(signed_in_client, store_photo):
    store_photo("old.jpg", offset=(0, -20), captured_on=date(2020, 1, 1))
    expected = store_photo("new.jpg", offset=(0, -21), captured_on=date(2026, 1, 1))

    assert look_up_image(signed_in_client).json()["id"] == str(expected.id)


def test_upload_is_visible_only_to_members_of_its_organisation(
    store_photo, organisation, create_organisation, create_user, create_client, create_auth_headers
):
    store_photo(organisation_id=organisation.id)
    users = [create_user(organisation=own) for own in (organisation, create_organisation(), None)]
    clients = [create_client(headers=create_auth_headers(user)) for user in users]

    assert [look_up_image(client).status_code for client in clients] == [200, 404, 404]


def test_signed_url_needs_no_session(client, signed_in_client, store_photo):
    store_photo(size=(400, 300))

    response = client.get(look_up_image(signed_in_client).json()["url"])

    assert Image.open(BytesIO(response.content), formats=["JPEG"]).size == (400, 300)


def test_signature_does_not_open_another_photo(client, signed_in_client, store_photo, organisation):
    public_photo = store_photo("public.jpg")
    private_photo = store_photo("private.jpg", organisation.id)
    url = look_up_image(signed_in_client).json()["url"]

    assert client.get(url.replace(public_photo.id.hex, private_photo.id.hex)).status_code == 404


def test_signed_url_expires(client, signed_in_client, store_photo, monkeypatch):
    store_photo()
    url = look_up_image(signed_in_client).json()["url"]
    expired_timestamp = int(time.time()) + URL_LIFETIME_S + 1
    monkeypatch.setattr(TimestampSigner, "get_timestamp", lambda _: expired_timestamp)

    assert client.get(url).status_code == 404
