from http import HTTPStatus

from fastapi import APIRouter

from clearway.auth.dependencies import CurrentUser
from clearway.dependencies import AppSettings, DatabaseEngine, run_in_transaction
from clearway.sharing.schemas import ShareEvent
from clearway.sharing.service import store_share_event

router = APIRouter(tags=["sharing"])


@router.post("/share-events", status_code=HTTPStatus.NO_CONTENT)
async def log_share_event(
    body: ShareEvent, user: CurrentUser, engine: DatabaseEngine, settings: AppSettings
) -> None:
    """Log a shared location. Sending an id again succeeds and stores nothing more."""
    await run_in_transaction(
        engine, lambda session: store_share_event(session, settings, user, body)
    )
