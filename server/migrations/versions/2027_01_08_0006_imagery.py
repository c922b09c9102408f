"""Create the table of street photos."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "street_photos",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "organisation_id", sa.Uuid, sa.ForeignKey("organisations.id", ondelete="CASCADE")
        ),
        sa.Column("file_name", sa.Text, nullable=False),
        sa.Column("source_sha256", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
        sa.Column(
            "camera_point",
            Geography("POINT", 4326, spatial_index=False),
            sa.Computed("ST_Point(lon, lat, 4326)::geography", persisted=True),
            nullable=False,
        ),
        sa.Column("direction_deg", sa.Double, nullable=False),
        sa.Column("width_px", sa.Integer, nullable=False),
        sa.Column("height_px", sa.Integer, nullable=False),
        sa.Column("captured_on", sa.Date),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.UniqueConstraint("organisation_id", "source_sha256", postgresql_nulls_not_distinct=True),
    )
    op.create_index(
        "idx_street_photos_camera_point", "street_photos", ["camera_point"], postgresql_using="gist"
    )


def downgrade() -> None:
    op.drop_table("street_photos")
