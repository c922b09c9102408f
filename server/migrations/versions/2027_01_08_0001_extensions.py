"""Enable the PostgreSQL extensions."""

from alembic import op

revision = "0001"
down_revision = None

EXTENSION_NAMES = ("postgis", "pg_trgm", "btree_gist")


def upgrade() -> None:
    for name in EXTENSION_NAMES:
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {name}")


def downgrade() -> None:
    for name in EXTENSION_NAMES:
        op.execute(f"DROP EXTENSION {name}")
