"""The image store: one row in PostgreSQL and one JPEG in DATA_DIRECTORY for each photo."""

from dataclasses import dataclass, field
from pathlib import Path
from typing import BinaryIO, NamedTuple
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clearway.imagery.encoding import EncodedPhoto, encode_photo
from clearway.imagery.errors import RejectedPhotoError
from clearway.imagery.models import StreetPhoto

MAX_FILE_NAME_LENGTH = 120


def get_photo_path(data_directory: Path, photo_id: UUID) -> Path:
    return data_directory / "imagery" / photo_id.hex[:2] / f"{photo_id}.jpg"


def format_file_name(file_name: str) -> str:
    return "".join(filter(str.isprintable, file_name))[-MAX_FILE_NAME_LENGTH:]


class Rejection(NamedTuple):
    file_name: str
    cause: str


@dataclass
class PhotoImporter:
    """Adds photos for an organisation, or for everyone, and records each file's outcome."""

    session: Session
    data_directory: Path
    organisation_id: UUID | None = None
    added_file_names: list[str] = field(default_factory=list)
    duplicate_file_names: list[str] = field(default_factory=list)
    rejections: list[Rejection] = field(default_factory=list)

    def import_file(self, file_name: str, source: BinaryIO) -> None:
        file_name = format_file_name(file_name)
        try:
            photo = encode_photo(source)
        except RejectedPhotoError as error:
            self.rejections.append(Rejection(file_name, str(error)))
            return
        photo_id = self._insert_row(file_name, photo)
        if photo_id is None:
            self.duplicate_file_names.append(file_name)
            return
        # The row is not committed yet, so no request can read a partly written file.
        path = get_photo_path(self.data_directory, photo_id)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(photo.jpeg)
        self.added_file_names.append(file_name)

    def import_path(self, directory: Path, relative_path: Path) -> None:
        try:
            source = (directory / relative_path).open("rb")
        except OSError as error:
            cause = f"It cannot be read: {error.strerror}."
            self.rejections.append(Rejection(format_file_name(str(relative_path)), cause))
            return
        with source:
            self.import_file(str(relative_path), source)

    def _insert_row(self, file_name: str, photo: EncodedPhoto) -> UUID | None:
        """Return the new row's id, or None if the same owner already has the same file."""
        statement = insert(StreetPhoto).values(
            organisation_id=self.organisation_id,
            file_name=file_name,
            source_sha256=photo.source_sha256,
            lat=photo.capture.position.lat,
            lon=photo.capture.position.lon,
            direction_deg=photo.capture.direction_deg,
            width_px=photo.width_px,
            height_px=photo.height_px,
            captured_on=photo.capture.captured_on,
        )
        return self.session.scalar(statement.on_conflict_do_nothing().returning(StreetPhoto.id))
