"""Merging of the edits that a user's phones made, in whatever order they arrive."""

from collections.abc import Iterable
from datetime import UTC, datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clearway.errors import ClearwayError
from clearway.saved_places.models import UserPlaceList
from clearway.saved_places.schemas import UserPlace

MAX_SAVED_COUNT = 1_000
MAX_RECENT_COUNT = 30
MAX_TOMBSTONE_COUNT = 500

EPOCH = datetime.fromtimestamp(0, UTC)


class TooManySavedPlacesError(ClearwayError):
    code = "too_many_saved_places"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


def clamp_change_times(place: UserPlace, now: datetime) -> UserPlace:
    """Limit the change times to `now`, or a phone with a fast clock would win every merge."""
    return place.model_copy(
        update={
            "saved_changed_at": place.saved_changed_at and min(place.saved_changed_at, now),
            "recent_changed_at": place.recent_changed_at and min(place.recent_changed_at, now),
        }
    )


def merge_place(stored: UserPlace, change: UserPlace) -> UserPlace:
    """Take the later state of each list, and the description from a version that is listed."""
    saved = max(change, stored, key=lambda place: place.saved_changed_at or EPOCH)
    recent = max(change, stored, key=lambda place: place.recent_changed_at or EPOCH)
    return (saved if saved.saved_at else recent).model_copy(
        update={
            "custom_name": saved.custom_name,
            "saved_at": saved.saved_at,
            "saved_changed_at": saved.saved_changed_at,
            "last_used_at": recent.last_used_at,
            "recent_changed_at": recent.recent_changed_at,
        }
    )


def is_listed(place: UserPlace) -> bool:
    return bool(place.saved_at or place.last_used_at)


def get_change_time(place: UserPlace) -> datetime:
    return max(place.saved_changed_at or EPOCH, place.recent_changed_at or EPOCH)


def apply_limits(places: Iterable[UserPlace]) -> list[UserPlace]:
    """Drop the oldest recent places and tombstones. A saved place is never dropped."""
    newest_first = sorted(places, key=get_change_time, reverse=True)
    saved = [place for place in newest_first if place.saved_at]
    recent = [place for place in newest_first if place.last_used_at and not place.saved_at]
    tombstones = [place for place in newest_first if not is_listed(place)]
    if len(saved) > MAX_SAVED_COUNT:
        raise TooManySavedPlacesError(
            f"saved_count={len(saved)} exceeds MAX_SAVED_COUNT={MAX_SAVED_COUNT}"
        )
    return saved + recent[:MAX_RECENT_COUNT] + tombstones[:MAX_TOMBSTONE_COUNT]


def merge_changes(session: Session, user_id: UUID, changes: list[UserPlace]) -> list[UserPlace]:
    """Merge `changes` into the user's places and return the listed ones. Idempotent."""
    session.execute(
        insert(UserPlaceList).values(user_id=user_id, places=[]).on_conflict_do_nothing()
    )
    place_list = session.get_one(UserPlaceList, user_id, with_for_update=True)
    places_by_id = {place["id"]: UserPlace.model_validate(place) for place in place_list.places}

    now = datetime.now(UTC)
    for change in changes:
        clamped = clamp_change_times(change, now)
        places_by_id[change.id] = merge_place(places_by_id.get(change.id, clamped), clamped)

    places = apply_limits(places_by_id.values())
    place_list.places = [place.model_dump(mode="json") for place in places]
    return [place for place in places if is_listed(place)]
