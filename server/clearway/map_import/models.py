from datetime import datetime

from sqlalchemy import Index, func
from sqlalchemy.orm import Mapped, mapped_column

from clearway.database import Base


class MapVersion(Base):
    """One import of an OpenStreetMap file. Its data references it with ON DELETE CASCADE."""

    __tablename__ = "map_versions"
    __table_args__ = (Index(None, "is_active", unique=True, postgresql_where="is_active"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    # The identifier that phones see, and the name of the version's directory.
    data_version: Mapped[str] = mapped_column(unique=True)
    is_active: Mapped[bool] = mapped_column(default=False)
    imported_at: Mapped[datetime] = mapped_column(server_default=func.now())
