from datetime import date
from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import select

from clearway.imagery.models import StreetPhoto
from clearway.imagery.store import PhotoImporter
from dev.osm_document import get_position
from dev.street_scenes.geotag import create_exif


@pytest.fixture
def create_photo():
    """Return the file of a photo taken `offset` metres east and north of the test origin."""

    def create(offset=(0, -20), direction_deg=0, captured_on=date(2026, 6, 18), **options):
        image = Image.new("RGB", options.pop("size", (400, 300)), "steelblue")
        exif = create_exif(get_position(offset), direction_deg, captured_on)
        file = BytesIO()
        image.save(file, **{"format": "JPEG", "exif": exif} | options)
        return file.getvalue()

    return create


@pytest.fixture
def store_photo(session, settings, create_photo):
    def store(file_name="front.jpg", organisation_id=None, **options):
        importer = PhotoImporter(session, settings.data_directory, organisation_id)
        importer.import_file(file_name, BytesIO(create_photo(**options)))
        session.commit()
        return session.scalars(select(StreetPhoto).filter_by(file_name=file_name)).one()

    return store
