from fastapi import APIRouter

from clearway.auth.dependencies import CurrentUser
from clearway.dependencies import DatabaseSession
from clearway.saved_places.schemas import PlaceSyncRequest, PlaceSyncResponse
from clearway.saved_places.service import merge_changes

router = APIRouter(tags=["saved_places"])


@router.post("/saved-places/sync")
def sync_saved_places(
    request: PlaceSyncRequest, user: CurrentUser, session: DatabaseSession
) -> PlaceSyncResponse:
    """Merge the places that a phone has changed. With no changes, this only reads."""
    return PlaceSyncResponse(places=merge_changes(session, user.id, request.changes))
