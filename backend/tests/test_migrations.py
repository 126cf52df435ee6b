from alembic import command
from alembic.config import Config
from sqlalchemy import inspect

from rennbuch.cli import ALEMBIC_CONFIG_PATH
from rennbuch.database import get_engine
from rennbuch.models import metadata


async def test_migrations_create_the_tables_that_the_models_describe(database):
    async with get_engine().connect() as connection:
        table_names = await connection.run_sync(lambda bind: inspect(bind).get_table_names())

    assert set(metadata.tables) <= set(table_names)
    # Raises if a column, index or constraint differs.
    command.check(Config(ALEMBIC_CONFIG_PATH))
