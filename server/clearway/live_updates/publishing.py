"""Publication of live updates from any process. An event is sent when `session` commits."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from clearway.live_updates.schemas import AnyLiveEvent, Notification

NOTIFY_CHANNEL = "live_updates"
# Every other topic is the id of a user or of an organisation.
BROADCAST_TOPIC = "broadcast"


def publish_to_topic(session: Session, topic: str, event: AnyLiveEvent) -> None:
    payload = Notification(topic=topic, event=event).model_dump_json()
    session.execute(select(func.pg_notify(NOTIFY_CHANNEL, payload)))


def publish_to_user(session: Session, user_id: UUID, event: AnyLiveEvent) -> None:
    publish_to_topic(session, str(user_id), event)


def publish_to_organisation(session: Session, organisation_id: UUID, event: AnyLiveEvent) -> None:
    publish_to_topic(session, str(organisation_id), event)


def publish_to_everyone(session: Session, event: AnyLiveEvent) -> None:
    publish_to_topic(session, BROADCAST_TOPIC, event)
