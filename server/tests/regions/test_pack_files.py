from hashlib import sha256

import pytest

from clearway.regions import pack_files
from clearway.regions.tasks import delete_unreferenced_packs
from tests.support.osm import create_street_map
from tests.support.sign_in import get_error

PACK_URL = "/regions/base/pack"
FILE_URL = "/regions/base/pack/file"


@pytest.fixture(autouse=True)
def use_small_chunks(monkeypatch):
    monkeypatch.setattr(pack_files, "MIN_CHUNK_SIZE_BYTES", 1_000)


def list_pack_paths(settings):
    return list(pack_files.get_pack_directory(settings).iterdir())


def test_etag_is_the_hash_of_the_content(signed_in_client, manifest):
    response = signed_in_client.get(FILE_URL)

    assert sha256(response.content).hexdigest() == manifest["sha256"]
    assert response.headers["ETag"] == f'"{manifest["sha256"]}"'


def test_range_has_the_hash_of_its_chunk(signed_in_client, manifest):
    headers = {"Range": "bytes=1000-1999", "If-Match": f'"{manifest["sha256"]}"'}

    response = signed_in_client.get(FILE_URL, headers=headers)

    assert response.status_code == 206
    assert sha256(response.content).hexdigest() == manifest["chunkHashes"][1]


def test_range_of_a_replaced_file_is_refused(signed_in_client, manifest, import_osm, run_builds):
    import_osm(create_street_map("New Street"))
    signed_in_client.post(PACK_URL)
    run_builds()
    headers = {"Range": "bytes=1000-1999", "If-Match": f'"{manifest["sha256"]}"'}

    assert get_error(signed_in_client.get(FILE_URL, headers=headers)) == (412, "pack_changed")


def test_unfinished_pack_has_no_file(signed_in_client, queued_pack):
    assert get_error(signed_in_client.get(FILE_URL)) == (404, "not_found")


def test_file_is_private(manifest, create_client, create_auth_headers, create_user):
    other_client = create_client(headers=create_auth_headers(create_user()))

    assert get_error(other_client.get(FILE_URL)) == (404, "not_found")


def test_built_pack_is_reused(signed_in_client, manifest):
    assert signed_in_client.post(PACK_URL).json()["manifest"] == manifest


def test_pack_whose_file_is_lost_is_queued_again(signed_in_client, manifest, settings):
    list_pack_paths(settings)[0].unlink()

    assert signed_in_client.post(PACK_URL).json()["status"] == "queued"


def test_cleanup_keeps_a_referenced_file(signed_in_client, manifest):
    delete_unreferenced_packs()

    assert signed_in_client.get(FILE_URL).status_code == 200


@pytest.mark.parametrize("owner_url", ["/regions/base", "/account"])
def test_cleanup_removes_the_file_of_a_deleted_owner(
    signed_in_client, manifest, settings, owner_url
):
    signed_in_client.delete(owner_url)

    delete_unreferenced_packs()

    assert list_pack_paths(settings) == []
