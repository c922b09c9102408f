"""Create the map tables."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.schema import SchemaItem

revision = "0003"
down_revision = "0002"


def create_feature_table(name: str, geometry_type: str, *columns: SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column(
            "map_version_id",
            sa.Integer,
            sa.ForeignKey("map_versions.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("id", sa.BigInteger, primary_key=True),
        *columns,
        sa.Column("geometry", Geometry(geometry_type, 4326, spatial_index=False), nullable=False),
    )
    op.create_index(f"idx_{name}_geometry", name, ["geometry"], postgresql_using="gist")


def upgrade() -> None:
    op.create_table(
        "map_versions",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("data_version", sa.Text, nullable=False, unique=True),
        sa.Column("is_active", sa.Boolean, nullable=False),
        sa.Column(
            "imported_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )
    op.create_index(None, "map_versions", ["is_active"], unique=True, postgresql_where="is_active")
    create_feature_table(
        "map_roads",
        "LINESTRING",
        sa.Column("name", sa.Text),
        sa.Column("road_number", sa.Text),
        sa.Column("road_class", sa.Text, nullable=False),
        sa.Column("is_one_way", sa.Boolean, nullable=False),
        sa.Column("is_tunnel", sa.Boolean, nullable=False),
        sa.Column("is_bridge", sa.Boolean, nullable=False),
        sa.Column("layer", sa.Integer, nullable=False),
        sa.Column("speed_limit_kph", sa.Integer),
    )
    create_feature_table(
        "map_overlay_features",
        "POINT",
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("max_width_m", sa.Double),
        sa.Column("max_height_m", sa.Double),
        sa.Column("max_length_m", sa.Double),
        sa.Column("max_weight_t", sa.Double),
    )
    create_feature_table("map_buildings", "MULTIPOLYGON")


def downgrade() -> None:
    op.drop_table("map_buildings")
    op.drop_table("map_overlay_features")
    op.drop_table("map_roads")
    op.drop_table("map_versions")
