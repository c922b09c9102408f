"""Image URLs that carry their own authorisation, so a trip keeps its photo after sign-out."""

from uuid import UUID

from itsdangerous import BadSignature, TimestampSigner

from clearway.auth.trip_tokens import TRIP_TOKEN_LIFETIME
from clearway.errors import NotFoundError
from clearway.settings import Settings

URL_LIFETIME_S = int(TRIP_TOKEN_LIFETIME.total_seconds())


def create_signer(settings: Settings) -> TimestampSigner:
    return TimestampSigner(settings.secret_key.get_secret_value(), salt="street-photo")


def create_signed_path(settings: Settings, photo_id: UUID) -> str:
    return f"/imagery/photos/{create_signer(settings).sign(photo_id.hex).decode()}"


def verify_signed_id(settings: Settings, signed_id: str) -> UUID:
    try:
        return UUID(create_signer(settings).unsign(signed_id, max_age=URL_LIFETIME_S).decode())
    except BadSignature as error:
        raise NotFoundError("The image URL's signature is invalid or has expired") from error
