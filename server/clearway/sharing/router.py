from http import HTTPStatus

from fastapi import APIRouter

from clearway.auth.dependencies import CurrentUser
from clearway.dependencies import AppSettings, DatabaseSession
from clearway.sharing.schemas import ShareEvent
from clearway.sharing.service import store_share_event

router = APIRouter(tags=["sharing"])


@router.post("/share-events", status_code=HTTPStatus.NO_CONTENT)
def log_share_event(
    body: ShareEvent, user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> None:
    """Log a shared location. Sending an id again succeeds and stores nothing more."""
    store_share_event(session, settings, user, body)
