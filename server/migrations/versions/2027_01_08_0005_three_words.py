"""Create the table of imported three-word addresses."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "imported_three_word_addresses",
        sa.Column("words", sa.Text, primary_key=True),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("imported_three_word_addresses")
