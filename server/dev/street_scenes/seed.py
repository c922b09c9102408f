"""Photographs the sample town: draws geotagged scenes and passes them to the real importer."""

import math
from dataclasses import dataclass
from datetime import date
from io import BytesIO
from pathlib import Path

from shapely import Point, affinity, union_all
from shapely.ops import nearest_points
from sqlalchemy import select
from sqlalchemy.orm import Session

from clearway.imagery.models import StreetPhoto
from clearway.imagery.store import PhotoImporter, get_photo_path
from dev.osm_document import get_position
from dev.sample_town.houses import Building
from dev.sample_town.town import Town
from dev.sample_town.trips import find_destination, get_address
from dev.street_scenes.geotag import create_exif
from dev.street_scenes.house_front import HouseFront
from dev.street_scenes.scene import draw_scene

SAMPLE_FILE_NAME_PREFIX = "Sample - "
SPREAD_SCENE_COUNT = 30
MAX_NEIGHBOUR_GAP_M = 6
CAPTURE_DATE = date(2026, 6, 18)
JPEG_QUALITY = 95


@dataclass(frozen=True)
class Camera:
    point: Point
    direction_deg: float


def select_subjects(town: Town) -> list[Building]:
    """Return the trip destinations, the named houses and an even spread of other addresses."""
    addressed = [building for building in town.buildings if get_address(building)]
    return [
        *(find_destination(town, trip.destination) for trip in town.plan.trips),
        *(building for building in addressed if "addr:housename" in building.tags),
        *addressed[:: len(addressed) // SPREAD_SCENE_COUNT],
    ]


def position_camera(town: Town, subject: Building) -> Camera:
    """Stand on the subject's own street, or else on the nearest one, and face its centre."""
    streets = town.network.streets
    street_name = subject.tags.get("addr:street", "")
    own_streets = [street for street in streets if street.plan.name == street_name]
    lines = union_all([street.line for street in own_streets or streets])
    point, centre = nearest_points(lines, subject.outline.centroid)
    return Camera(point, math.degrees(math.atan2(centre.x - point.x, centre.y - point.y)) % 360)


def project_building(building: Building, camera: Camera) -> HouseFront:
    left, _, right, _ = affinity.rotate(building.outline, camera.direction_deg, camera.point).bounds
    return HouseFront(
        left=left - camera.point.x,
        right=right - camera.point.x,
        address=get_address(building),
        door_label=building.tags.get("addr:housenumber") or building.tags["addr:housename"],
        business_name=building.tags.get("name"),
    )


def create_photo(town: Town, subject: Building) -> BytesIO:
    camera = position_camera(town, subject)
    neighbours = [
        project_building(building, camera)
        for building in town.buildings
        if building is not subject
        and building.tags.get("addr:street") == subject.tags.get("addr:street")
        and get_address(building)
        and building.outline.dwithin(subject.outline, MAX_NEIGHBOUR_GAP_M)
    ]
    image = draw_scene(project_building(subject, camera), neighbours)
    position = get_position((camera.point.x, camera.point.y))
    exif = create_exif(position, camera.direction_deg, CAPTURE_DATE)
    photo = BytesIO()
    image.save(photo, "JPEG", quality=JPEG_QUALITY, exif=exif)
    photo.seek(0)
    return photo


def delete_samples_without_files(session: Session, data_directory: Path) -> None:
    """A new checkout has an empty `data_directory`, but can use a database seeded earlier."""
    is_sample = StreetPhoto.file_name.startswith(SAMPLE_FILE_NAME_PREFIX)
    for photo in session.scalars(select(StreetPhoto).where(is_sample)).all():
        if not get_photo_path(data_directory, photo.id).exists():
            session.delete(photo)


def seed_street_scenes(session: Session, data_directory: Path, town: Town) -> None:
    delete_samples_without_files(session, data_directory)
    stored_file_names = set(session.scalars(select(StreetPhoto.file_name)))
    importer = PhotoImporter(session, data_directory)
    for subject in select_subjects(town):
        file_name = f"{SAMPLE_FILE_NAME_PREFIX}{get_address(subject)}.jpg"
        if file_name not in stored_file_names:
            importer.import_file(file_name, create_photo(town, subject))
