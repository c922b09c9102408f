"""Reads where, in which direction and when a photo was taken."""

from dataclasses import dataclass
from datetime import date

from PIL.ExifTags import GPS, IFD, Base
from PIL.Image import Exif

from clearway.imagery.errors import RejectedPhotoError
from clearway.schemas import Position

LATITUDE_SIGNS = {"N": 1, "S": -1}
LONGITUDE_SIGNS = {"E": 1, "W": -1}
# Some cameras write zeros when they have no fix.
NO_FIX_POSITION = Position(lat=0, lon=0)
NO_POSITION_MESSAGE = (
    "It has no GPS position. Use the original file, taken with the camera's location turned on."
)


@dataclass(frozen=True)
class CaptureDetails:
    position: Position
    direction_deg: float
    captured_on: date | None


def parse_degrees(parts: tuple[float, float, float]) -> float:
    degrees, minutes, seconds = map(float, parts)
    return degrees + minutes / 60 + seconds / 3600


def read_position(exif: Exif) -> Position:
    gps = exif.get_ifd(IFD.GPSInfo)
    try:
        position = Position(
            lat=parse_degrees(gps[GPS.GPSLatitude]) * LATITUDE_SIGNS[gps[GPS.GPSLatitudeRef]],
            lon=parse_degrees(gps[GPS.GPSLongitude]) * LONGITUDE_SIGNS[gps[GPS.GPSLongitudeRef]],
        )
    except (KeyError, TypeError, ValueError, ZeroDivisionError) as error:
        raise RejectedPhotoError(NO_POSITION_MESSAGE) from error
    if position == NO_FIX_POSITION:
        raise RejectedPhotoError(NO_POSITION_MESSAGE)
    return position


def read_direction_deg(exif: Exif) -> float:
    """Magnetic north counts as true north: in the UK they differ by less than a compass's error."""
    try:
        direction_deg = float(exif.get_ifd(IFD.GPSInfo)[GPS.GPSImgDirection])
    except (KeyError, TypeError, ValueError, ZeroDivisionError) as error:
        raise RejectedPhotoError(
            "It has no compass direction. Use a camera app that records which way it was facing."
        ) from error
    if not 0 <= direction_deg <= 360:
        raise RejectedPhotoError("Its compass direction is not between 0° and 360°.")
    return direction_deg % 360


def read_capture_date(exif: Exif) -> date | None:
    timestamp = str(exif.get_ifd(IFD.Exif).get(Base.DateTimeOriginal, ""))
    try:
        return date.fromisoformat(timestamp.partition(" ")[0].replace(":", "-"))
    except ValueError:
        return None


def read_capture_details(exif: Exif) -> CaptureDetails:
    return CaptureDetails(read_position(exif), read_direction_deg(exif), read_capture_date(exif))
