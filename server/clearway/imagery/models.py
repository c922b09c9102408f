from datetime import date, datetime
from uuid import UUID, uuid4

from geoalchemy2 import Geography, WKBElement
from sqlalchemy import Computed, ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from clearway.database import Base
from clearway.map_features.models import WGS84_SRID
from clearway.organisations.models import Organisation


class StreetPhoto(Base):
    __tablename__ = "street_photos"
    __table_args__ = (
        UniqueConstraint("organisation_id", "source_sha256", postgresql_nulls_not_distinct=True),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # NULL for the operator's import, which every user sees.
    organisation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Organisation.id, ondelete="CASCADE")
    )
    file_name: Mapped[str]
    source_sha256: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    camera_point: Mapped[WKBElement] = mapped_column(
        Geography("POINT", WGS84_SRID),
        Computed(f"ST_Point(lon, lat, {WGS84_SRID})::geography", persisted=True),
    )
    direction_deg: Mapped[float]
    width_px: Mapped[int]
    height_px: Mapped[int]
    captured_on: Mapped[date | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
