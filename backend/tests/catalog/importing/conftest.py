import pytest
from sqlalchemy import select

from rennbuch.catalog.models import CatalogPart
from rennbuch.database import open_session


@pytest.fixture
def load_parts(clean_database):
    """`await load_parts()` returns the committed parts by SKU."""

    async def select_parts():
        async with open_session() as session:
            return {part.sku: part for part in await session.scalars(select(CatalogPart))}

    return select_parts
