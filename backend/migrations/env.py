from alembic import context
from sqlalchemy import NullPool, create_engine

from rennbuch.config import get_settings
from rennbuch.models import metadata

# Celery's PostgreSQL transport creates and owns these.
BROKER_TABLES = {"kombu_message", "kombu_queue"}


def is_application_object(name: str | None, object_type: str, parent_names: object) -> bool:
    return not (object_type == "table" and name in BROKER_TABLES)


with create_engine(get_settings().sqlalchemy_url, poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=metadata, include_name=is_application_object)
    with context.begin_transaction():
        context.run_migrations()
