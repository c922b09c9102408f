"""Create the map tables."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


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


def downgrade() -> None:
    op.drop_table("map_versions")
