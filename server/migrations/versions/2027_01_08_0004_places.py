"""Create the places tables."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0004"
down_revision = "0003"


def create_map_version_column() -> sa.Column[int]:
    foreign_key = sa.ForeignKey("map_versions.id", ondelete="CASCADE")
    return sa.Column("map_version_id", sa.Integer, foreign_key, primary_key=True)


def upgrade() -> None:
    op.create_table(
        "places",
        create_map_version_column(),
        sa.Column("place_index", sa.Integer, primary_key=True),
        sa.Column("match_type", sa.Text, nullable=False),
        sa.Column("category", sa.Text, nullable=False),
        sa.Column("label", sa.Text, nullable=False),
        sa.Column("address", sa.Text, nullable=False),
        sa.Column("street", sa.Text),
        sa.Column("locality", sa.Text),
        sa.Column("postcode", sa.Text(collation="C")),
        sa.Column("position", Geometry("POINT", 4326, spatial_index=False), nullable=False),
        sa.Column("entrance", Geometry("POINT", 4326, spatial_index=False)),
        sa.Column("names", ARRAY(sa.Text), nullable=False),
        sa.Column("context", ARRAY(sa.Text), nullable=False),
        sa.Column("number_keys", ARRAY(sa.Text), nullable=False),
        sa.Column("street_index", sa.Integer),
    )
    op.create_index(None, "places", ["map_version_id", "street_index"])
    op.create_index(None, "places", ["map_version_id", "postcode"])
    op.create_index(None, "places", ["position"], postgresql_using="gist")
    op.create_index(
        "ix_places_emergency_hospitals",
        "places",
        ["map_version_id"],
        postgresql_where="category = 'emergency_hospital'",
    )

    op.create_table(
        "place_keys",
        create_map_version_column(),
        sa.Column("key", sa.Text(collation="C"), primary_key=True),
        sa.Column("place_index", sa.Integer, primary_key=True),
        sa.Column("tier", sa.SmallInteger, nullable=False),
        sa.Column("cell", sa.Integer, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
    )
    op.create_index(None, "place_keys", ["map_version_id", "cell", "key"])

    op.create_table(
        "place_words",
        create_map_version_column(),
        sa.Column("word", sa.Text(collation="C"), primary_key=True),
    )
    op.create_index(
        None,
        "place_words",
        ["word"],
        postgresql_using="gin",
        postgresql_ops={"word": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )


def downgrade() -> None:
    op.drop_table("place_words")
    op.drop_table("place_keys")
    op.drop_table("places")
