from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    BigInteger,
    Double,
    ForeignKey,
    ForeignKeyConstraint,
    Text,
    UniqueConstraint,
    func,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from clearway.accounts.models import User
from clearway.database import Base
from clearway.map_import.models import MapVersion
from clearway.regions.schemas import BoxEdges, PackStatus


class Region(Base):
    """The server's copy of an offline region."""

    __tablename__ = "regions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    bbox: Mapped[BoxEdges] = mapped_column(ARRAY(Double, as_tuple=True))
    pack_bytes: Mapped[int] = mapped_column(BigInteger)
    tile_bytes: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class RegionPack(Base):
    """A region's pack file, and the state of the job that builds it."""

    __tablename__ = "region_packs"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "region_id"], [Region.user_id, Region.id], ondelete="CASCADE"
        ),
        UniqueConstraint("user_id", "region_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID]
    region_id: Mapped[str]
    map_version_id: Mapped[int] = mapped_column(
        ForeignKey(MapVersion.id, ondelete="CASCADE"), index=True
    )
    status: Mapped[PackStatus] = mapped_column(Text, default="queued")
    progress: Mapped[float] = mapped_column(default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    dispatched_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # A PackManifest, once the status is "ready".
    manifest: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
