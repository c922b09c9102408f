import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from clearway.cli import cli
from clearway.imagery.models import StreetPhoto


@pytest.fixture
def import_files(settings, tmp_path):
    def run_command(content_by_name):
        directory = tmp_path / "photos"
        for name, content in content_by_name.items():
            (directory / name).parent.mkdir(parents=True, exist_ok=True)
            (directory / name).write_bytes(content)
        return CliRunner().invoke(cli, ["import-imagery", str(directory)])

    return run_command


def list_stored_file_names(session):
    return sorted(session.scalars(select(StreetPhoto.file_name)))


def test_subdirectories_are_imported(import_files, create_photo, session):
    import_files({"a.jpg": create_photo((0, 0)), "north/B.JPG": create_photo((0, 50))})

    assert list_stored_file_names(session) == ["a.jpg", "north/B.JPG"]


def test_hidden_files_are_ignored(import_files, create_photo):
    result = import_files({"a.jpg": create_photo(), ".DS_Store": b"x", "._a.jpg": b"x"})

    assert result.exit_code == 0


def test_rejected_file_is_reported_with_its_cause(import_files):
    result = import_files({"notes.txt": b"text"})

    assert result.exit_code == 1
    assert "Rejected notes.txt: It is not a JPEG, PNG or WebP picture" in result.stderr


def test_rejected_file_does_not_stop_the_others(import_files, create_photo, session):
    import_files({"a.txt": b"text", "b.jpg": create_photo()})

    assert list_stored_file_names(session) == ["b.jpg"]


def test_second_import_adds_nothing(import_files, create_photo):
    import_files({"a.jpg": create_photo()})

    result = import_files({"a.jpg": create_photo()})

    assert result.stdout.strip() == "Photos added: 0; already stored: 1; rejected: 0"
