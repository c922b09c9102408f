"""The search index. Every name, key and word in it has been through `text.normalise_text`."""

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import ForeignKey, Index, SmallInteger, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from clearway.database import Base
from clearway.map_import.models import MapVersion


class Place(Base):
    """Anything that a search can return."""

    __tablename__ = "places"
    __table_args__ = (
        Index(None, "map_version_id", "street_index"),
        Index(None, "map_version_id", "postcode"),
        Index(None, "position", postgresql_using="gist"),
        Index(
            "ix_places_emergency_hospitals",
            "map_version_id",
            postgresql_where="category = 'emergency_hospital'",
        ),
    )

    map_version_id: Mapped[int] = mapped_column(
        ForeignKey(MapVersion.id, ondelete="CASCADE"), primary_key=True
    )
    place_index: Mapped[int] = mapped_column(primary_key=True)
    match_type: Mapped[str]
    category: Mapped[str]
    label: Mapped[str]
    address: Mapped[str]
    street: Mapped[str | None]
    locality: Mapped[str | None]
    postcode: Mapped[str | None] = mapped_column(Text(collation="C"))
    position: Mapped[WKBElement] = mapped_column(Geometry("POINT", 4326, spatial_index=False))
    entrance: Mapped[WKBElement | None] = mapped_column(
        Geometry("POINT", 4326, spatial_index=False)
    )
    # Empty for a numbered house, which is found through its street or its postcode.
    names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Phrases that may accompany the name in a query: street, localities, postcodes, unit.
    context: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Set only for a numbered house: `house_numbers.list_number_keys`, and its street's row.
    number_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    street_index: Mapped[int | None]


class PlaceKey(Base):
    """A run of consecutive words of a place's name, without the spaces."""

    __tablename__ = "place_keys"
    __table_args__ = (Index(None, "map_version_id", "cell", "key"),)

    map_version_id: Mapped[int] = mapped_column(
        ForeignKey(MapVersion.id, ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    place_index: Mapped[int] = mapped_column(primary_key=True)
    # Among the places that share a key, a lower tier is preferred.
    tier: Mapped[int] = mapped_column(SmallInteger)
    cell: Mapped[int]
    lat: Mapped[float]
    lon: Mapped[float]


class PlaceWord(Base):
    """A word of some name: the dictionary for spelling correction."""

    __tablename__ = "place_words"
    __table_args__ = (
        Index(
            None,
            "word",
            postgresql_using="gin",
            postgresql_ops={"word": "gin_trgm_ops"},
            # A pending list would be scanned linearly until the first vacuum.
            postgresql_with={"fastupdate": "off"},
        ),
    )

    map_version_id: Mapped[int] = mapped_column(
        ForeignKey(MapVersion.id, ondelete="CASCADE"), primary_key=True
    )
    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
