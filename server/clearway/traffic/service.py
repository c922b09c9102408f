"""The traffic entries that currently apply to an organisation's members."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, and_, cast, func, literal, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from clearway.routing.segment_speeds import SegmentSpeed
from clearway.traffic.models import TrafficEntry


def is_current_entry(organisation_id: UUID | None) -> ColumnElement[bool]:
    return and_(
        TrafficEntry.ends_at > func.statement_timestamp(),
        or_(
            TrafficEntry.organisation_id.is_(None), TrafficEntry.organisation_id == organisation_id
        ),
    )


def select_traffic_revision(organisation_id: UUID | None) -> Select[str]:
    """Select a text that changes whenever the result of `list_segment_speeds` would.

    An entry's segments are never updated, so the ids of the current entries identify them.
    """
    entry_ids = func.string_agg(
        cast(TrafficEntry.id, Text), aggregate_order_by(literal(","), TrafficEntry.id)
    )
    return select(func.coalesce(entry_ids, "")).where(is_current_entry(organisation_id))


def list_current_entries(session: Session, organisation_id: UUID | None) -> list[TrafficEntry]:
    query = select(TrafficEntry).where(is_current_entry(organisation_id))
    return list(session.scalars(query.order_by(TrafficEntry.ends_at, TrafficEntry.id)))


def list_segment_speeds(session: Session, organisation_id: UUID | None) -> list[SegmentSpeed]:
    return [
        segment_speed
        for entry in list_current_entries(session, organisation_id)
        for segment_speed in entry.segment_speeds
    ]
