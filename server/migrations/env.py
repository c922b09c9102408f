"""Alembic's entry point. It migrates DATABASE_URL, or the `database_url` config attribute."""

from alembic import context
from geoalchemy2 import alembic_helpers

from clearway.database import Base, create_database_engine
from clearway.model_registry import import_all_models
from clearway.settings import StorageSettings

# Created by PostGIS and by Celery's database transport.
EXTERNAL_TABLE_NAMES = {"spatial_ref_sys", "kombu_message", "kombu_queue"}


def is_managed_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    return not (object_type == "table" and name in EXTERNAL_TABLE_NAMES)


def run_migrations() -> None:
    import_all_models()
    database_url = context.config.attributes.get("database_url") or StorageSettings().database_url
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        context.configure(
            connection=connection,
            target_metadata=Base.metadata,
            include_name=is_managed_name,
            render_item=alembic_helpers.render_item,
        )
        context.run_migrations()
    engine.dispose()


run_migrations()
