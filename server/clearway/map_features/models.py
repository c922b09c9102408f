from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from clearway.database import Base

WGS84_SRID = 4326


class MapFeature(Base):
    __abstract__ = True

    map_version_id: Mapped[int] = mapped_column(
        ForeignKey("map_versions.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)


class MapRoad(MapFeature):
    """A drivable way. The geometry of a one-way road runs in its direction of travel."""

    __tablename__ = "map_roads"

    name: Mapped[str | None]
    road_number: Mapped[str | None]
    road_class: Mapped[str]
    is_one_way: Mapped[bool]
    is_tunnel: Mapped[bool]
    is_bridge: Mapped[bool]
    layer: Mapped[int]
    speed_limit_kph: Mapped[int | None]
    geometry: Mapped[WKBElement] = mapped_column(Geometry("LINESTRING", WGS84_SRID))


class MapOverlayFeature(MapFeature):
    __tablename__ = "map_overlay_features"

    kind: Mapped[str]
    max_width_m: Mapped[float | None]
    max_height_m: Mapped[float | None]
    max_length_m: Mapped[float | None]
    max_weight_t: Mapped[float | None]
    geometry: Mapped[WKBElement] = mapped_column(Geometry("POINT", WGS84_SRID))


class MapBuilding(MapFeature):
    __tablename__ = "map_buildings"

    geometry: Mapped[WKBElement] = mapped_column(Geometry("MULTIPOLYGON", WGS84_SRID))
