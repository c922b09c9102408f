from datetime import UTC, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clearway.accounts.service import lock_user
from clearway.auth.sessions import AuthenticatedUser
from clearway.settings import StorageSettings
from clearway.sharing.models import ShareEventRecord
from clearway.sharing.schemas import ShareEvent

INSERT_NEW_EVENT = insert(ShareEventRecord).on_conflict_do_nothing()


def get_retention_start(settings: StorageSettings) -> datetime:
    """Return the time before which share events have expired."""
    return datetime.now(UTC) - timedelta(days=settings.share_event_retention_days)


def store_share_event(
    session: Session, settings: StorageSettings, user: AuthenticatedUser, event: ShareEvent
) -> None:
    """Store `event`, unless it has already expired or the user has sent its id before."""
    if event.at < get_retention_start(settings):
        return
    account = lock_user(session, user.id)
    values = event.model_dump(by_alias=False) | {
        "user_id": account.id,
        "organisation_id": account.organisation_id,
        # A phone whose clock is ahead must not extend the retention period.
        "at": min(event.at, datetime.now(UTC)).astimezone(UTC),
    }
    session.execute(INSERT_NEW_EVENT, values)
