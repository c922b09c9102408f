"""Writes the EXIF data that a phone's camera would."""

from datetime import date

from PIL.ExifTags import GPS, IFD, Base
from PIL.Image import Exif

from clearway.schemas import Position


def split_degrees(coordinate: float) -> tuple[float, float, float]:
    total_minutes, seconds = divmod(abs(coordinate) * 3600, 60)
    return (*divmod(total_minutes, 60), seconds)


def create_exif(position: Position, direction_deg: float, captured_on: date) -> Exif:
    exif = Exif()
    exif[IFD.GPSInfo] = {
        GPS.GPSLatitudeRef: "N" if position.lat >= 0 else "S",
        GPS.GPSLatitude: split_degrees(position.lat),
        GPS.GPSLongitudeRef: "E" if position.lon >= 0 else "W",
        GPS.GPSLongitude: split_degrees(position.lon),
        GPS.GPSImgDirectionRef: "T",
        GPS.GPSImgDirection: direction_deg,
    }
    exif[IFD.Exif] = {Base.DateTimeOriginal: f"{captured_on:%Y:%m:%d} 12:00:00"}
    return exif
