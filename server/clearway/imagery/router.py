from datetime import UTC, datetime, timedelta

import aiofiles
from fastapi import APIRouter, Response

from clearway.auth.dependencies import EntitledUser
from clearway.dependencies import AppSettings, DatabaseSession
from clearway.errors import NotFoundError
from clearway.imagery.lookup import find_facing_photo
from clearway.imagery.schemas import StreetImage
from clearway.imagery.signed_urls import URL_LIFETIME_S, create_signed_path, verify_signed_id
from clearway.imagery.store import get_photo_path
from clearway.schemas import Position

router = APIRouter(prefix="/imagery", tags=["imagery"])


@router.post("/lookup")
def find_street_image(
    destination: Position, user: EntitledUser, session: DatabaseSession, settings: AppSettings
) -> StreetImage:
    """Describe the nearby photo that faces the destination. 404 if there is none."""
    photo, distance_m = find_facing_photo(session, destination, user.organisation_id)
    return StreetImage(
        id=photo.id,
        url=settings.get_public_url(create_signed_path(settings, photo.id)),
        url_expires_at=datetime.now(UTC) + timedelta(seconds=URL_LIFETIME_S),
        width_px=photo.width_px,
        height_px=photo.height_px,
        captured_on=photo.captured_on,
        distance_m=round(distance_m),
    )


@router.get("/photos/{signed_id}", include_in_schema=False)
async def get_street_image_file(signed_id: str, settings: AppSettings) -> Response:
    path = get_photo_path(settings.data_directory, verify_signed_id(settings, signed_id))
    try:
        async with aiofiles.open(path, "rb") as file:
            jpeg = await file.read()
    except FileNotFoundError as error:
        raise NotFoundError("The photo has been deleted") from error
    headers = {"Cache-Control": f"private, max-age={URL_LIFETIME_S}, immutable"}
    return Response(jpeg, media_type="image/jpeg", headers=headers)
