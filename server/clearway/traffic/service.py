"""The traffic entries that currently apply to an organisation's members."""

from functools import cache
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


# Every route runs this statement, and building it costs more than running it.
@cache
def select_traffic_revision(organisation_id: UUID | None) -> Select[str]:
    """Select a text that changes whenever the result of `list_segment_speeds` would.

    An entry's segments are never updated, so the ids of the current entries identify them.
    """
    entry_ids = func.string_agg(
        cast(TrafficEntry.id, Text), aggregate_order_by(literal(","), TrafficEntry.id)
    )
    return select(func.coalesce(entry_ids, "")).where(is_current_entry(organisation_id))


def select_current_entries(organisation_id: UUID | None) -> Select[TrafficEntry]:
    return (
        select(TrafficEntry)
        .where(is_current_entry(organisation_id))
        .order_by(TrafficEntry.ends_at, TrafficEntry.id)
    )


def list_segment_speeds(session: Session, organisation_id: UUID | None) -> list[SegmentSpeed]:
    return [
        segment_speed
        for entry in session.scalars(select_current_entries(organisation_id))
        for segment_speed in entry.segment_speeds
    ]
