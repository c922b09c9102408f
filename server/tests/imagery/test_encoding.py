from datetime import date
from io import BytesIO
from random import Random

import pytest
from PIL import Image
from PIL.ExifTags import GPS, IFD, Base
from PIL.TiffImagePlugin import IFDRational

from clearway.imagery.encoding import MAX_FILE_BYTES, encode_photo
from clearway.imagery.errors import RejectedPhotoError
from clearway.schemas import Position
from dev.street_scenes.geotag import create_exif

UNDEFINED_RATIONAL = IFDRational(0, 0)


@pytest.fixture
def exif():
    return create_exif(Position(lat=51.4644, lon=-2.57066), 171.5, date(2026, 6, 18))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_capture_details_come_from_exif(create_photo, exif, image_format):
    capture = encode_photo(BytesIO(create_photo(exif=exif, format=image_format))).capture

    assert (capture.position.lat, capture.position.lon) == pytest.approx((51.4644, -2.57066))
    assert (capture.direction_deg, capture.captured_on) == (171.5, date(2026, 6, 18))


def test_metadata_is_stripped(create_photo, exif):
    exif[Base.Artist] = "private"
    source = create_photo(exif=exif, comment="private", xmp=b"private", icc_profile=b"private")

    jpeg = encode_photo(BytesIO(source + b"private")).jpeg

    assert b"private" not in jpeg
    assert not Image.open(BytesIO(jpeg)).getexif()


def test_large_photo_is_reduced(create_photo):
    photo = encode_photo(BytesIO(create_photo(size=(4000, 3000))))

    assert Image.open(BytesIO(photo.jpeg)).size == (1600, 1200)


def test_rotated_photo_is_stored_upright(create_photo, exif):
    exif[Base.Orientation] = 6

    photo = encode_photo(BytesIO(create_photo(exif=exif, size=(400, 300))))

    assert (photo.width_px, photo.height_px) == (300, 400)


@pytest.mark.parametrize("timestamp", ["", "0000:00:00 00:00:00", "    :  :     :  :  "])
def test_photo_without_a_date_is_accepted(create_photo, exif, timestamp):
    exif[IFD.Exif] = {Base.DateTimeOriginal: timestamp}

    assert encode_photo(BytesIO(create_photo(exif=exif))).capture.captured_on is None


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({GPS.GPSLatitude: None}, "no GPS position"),
        ({GPS.GPSLongitudeRef: None}, "no GPS position"),
        ({GPS.GPSLatitude: (95, 0, 0)}, "no GPS position"),
        ({GPS.GPSLatitude: (0, 0, 0), GPS.GPSLongitude: (0, 0, 0)}, "no GPS position"),
        ({GPS.GPSLatitude: (UNDEFINED_RATIONAL,) * 3}, "no GPS position"),
        ({GPS.GPSImgDirection: None}, "no compass direction"),
        ({GPS.GPSImgDirection: 400}, "not between 0° and 360°"),
        ({GPS.GPSImgDirection: UNDEFINED_RATIONAL}, "compass direction"),
    ],
)
def test_unusable_gps_tags_are_rejected_with_the_cause(create_photo, exif, changes, expected):
    gps = exif[IFD.GPSInfo] | changes
    exif[IFD.GPSInfo] = {tag: value for tag, value in gps.items() if value is not None}

    with pytest.raises(RejectedPhotoError, match=expected):
        encode_photo(BytesIO(create_photo(exif=exif)))


@pytest.mark.parametrize(
    ("options", "expected"),
    [({"format": "GIF"}, "not a JPEG, PNG or WebP"), ({"size": (160, 120)}, "only 160 by 120")],
)
def test_unsuitable_picture_is_rejected_with_the_cause(create_photo, options, expected):
    with pytest.raises(RejectedPhotoError, match=expected):
        encode_photo(BytesIO(create_photo(**options)))


@pytest.mark.parametrize(("size_bytes", "expected"), [(0, "empty"), (MAX_FILE_BYTES + 1, "25 MB")])
def test_file_size_is_limited(size_bytes, expected):
    with pytest.raises(RejectedPhotoError, match=expected):
        encode_photo(BytesIO(bytes(size_bytes)))


def test_small_file_with_too_many_pixels_is_rejected():
    file = BytesIO()
    Image.new("1", (9000, 8000)).save(file, "PNG")

    with pytest.raises(RejectedPhotoError, match="65 megapixels"):
        encode_photo(BytesIO(file.getvalue()))


def test_truncated_file_is_rejected(create_photo):
    with pytest.raises(RejectedPhotoError, match="damaged or incomplete"):
        encode_photo(BytesIO(create_photo()[:-500]))


@pytest.mark.filterwarnings("ignore:::PIL")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_corrupt_file_is_either_rejected_or_re_encoded(create_photo, image_format):
    original = create_photo(format=image_format, size=(200, 200))
    generator = Random(1)
    for _ in range(200):
        content = bytearray(original)
        content[generator.randrange(min(len(content), 400))] = generator.randrange(256)
        try:
            jpeg = encode_photo(BytesIO(content)).jpeg
        except RejectedPhotoError:
            continue
        assert Image.open(BytesIO(jpeg)).format == "JPEG"
