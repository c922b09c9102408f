"""Create the table of closures, congestion and imported speeds."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "traffic_entries",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "organisation_id",
            sa.Uuid,
            sa.ForeignKey("organisations.id", ondelete="CASCADE"),
            index=True,
        ),
        sa.Column(
            "kind",
            sa.Enum("closure", "congestion", name="traffickind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("road_name", sa.Text),
        sa.Column("extent_label", sa.Text),
        sa.Column("note", sa.Text),
        sa.Column("from_node_ids", sa.ARRAY(sa.BigInteger), nullable=False),
        sa.Column("to_node_ids", sa.ARRAY(sa.BigInteger), nullable=False),
        sa.Column("speeds_kph", sa.ARRAY(sa.SmallInteger), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("traffic_entries")
