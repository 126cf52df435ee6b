import pytest

from rennbuch.catalog.importing import importer
from tests.catalog.factories import build_row, format_csv


@pytest.fixture
def import_rows(session, tmp_path):
    async def import_file(*rows, **options):
        path = tmp_path / "catalog.csv"
        path.write_text(format_csv(*rows), encoding="utf-8")
        report = await importer.import_catalog(session, path, **options)
        await session.commit()
        return report

    return import_file


async def test_imported_part_is_listed_and_searchable(import_rows, get_page):
    await import_rows(build_row(power_delta_kw="4,5", attribute_deltas="flow +11"))

    (item,) = (await get_page(q="echappement"))["items"]

    assert (item["priceCents"], item["stockQty"]) == (149_900, 4)
    assert (item["powerDeltaKw"], item["attributeDeltas"]) == (4.5, {"flow": 11})


async def test_upsert_keeps_the_id_and_the_reservations(import_rows, create_part, load_parts):
    original = await create_part(sku="RK-1", reserved_quantity=3)

    await import_rows(build_row(stock="1"))

    part = (await load_parts())["RK-1"]
    assert (part.id, part.stock_on_hand, part.reserved_quantity) == (original.id, 1, 3)


async def test_report_counts_new_changed_and_unchanged_parts(import_rows):
    await import_rows(build_row(sku="SAME"), build_row(sku="CHANGED"))

    report = await import_rows(
        build_row(sku="SAME"), build_row(sku="CHANGED", price="5"), build_row(sku="NEW")
    )

    assert (report.created_count, report.updated_count, report.unchanged_count) == (1, 1, 1)


async def test_preview_shows_a_price_change_without_applying_it(
    import_rows, create_part, load_parts
):
    await create_part(sku="RK-1", price_cents=100)

    report = await import_rows(build_row(price="2"), is_preview=True)

    (change,) = report.sample_changes
    assert (change.previous_price_cents, change.price_cents) == (100, 200)
    assert (await load_parts())["RK-1"].price_cents == 100


async def test_problem_in_a_later_batch_imports_nothing(import_rows, load_parts, monkeypatch):
    monkeypatch.setattr(importer, "BATCH_ROW_COUNT", 1)

    report = await import_rows(build_row(), build_row(sku="RK-2"), build_row(sku="X", stock="-1"))

    assert report.problem_count == 1
    assert await load_parts() == {}


async def test_price_only_file_keeps_the_other_columns(import_rows, create_part, load_parts):
    await create_part(sku="RK-1", stock_on_hand=7, attribute_deltas={"flow": 5})

    await import_rows({"sku": "RK-1", "price": "12.50"})

    part = (await load_parts())["RK-1"]
    assert (part.price_cents, part.stock_on_hand, part.attribute_total) == (1250, 7, 5)


async def test_part_with_a_new_french_name_is_found_by_both_names(
    import_rows, create_part, list_skus
):
    await create_part(sku="RK-1", name_en="Intake")

    await import_rows({"sku": "RK-1", "name_fr": "Boîtier"})

    assert await list_skus(q="intake boitier") == ["RK-1"]


async def test_price_only_file_cannot_add_a_part(import_rows):
    report = await import_rows({"sku": "NEW", "price": "12.50"})

    assert [(problem.code, problem.value) for problem in report.problems] == [
        ("new_part_incomplete", "NEW")
    ]


async def test_blank_image_cell_keeps_the_uploaded_image(import_rows, create_part, load_parts):
    await create_part(sku="RK-1", image_file_name="uploaded.webp")

    await import_rows(build_row(image_file=""))

    assert (await load_parts())["RK-1"].image_file_name == "uploaded.webp"


async def test_part_absent_from_the_file_stays_listed(import_rows, create_part, list_skus):
    await create_part(sku="OTHER")

    await import_rows(build_row())

    assert "OTHER" in await list_skus()


async def test_key_that_the_trim_table_lacks_is_reported_and_imported(import_rows, list_skus):
    report = await import_rows(build_row(fitment_keys="future_model"))

    assert report.sample_unknown_fitment_keys == ["future_model"]
    assert await list_skus(fitmentKey="future_model") == ["RK-1"]


async def test_file_over_the_fitment_limit_is_refused(import_rows, monkeypatch):
    monkeypatch.setattr(importer, "MAX_FITMENT_COUNT", 100)

    report = await import_rows(build_row(fitment_keys="*"))

    assert [problem.code for problem in report.problems] == ["too_many_fitments"]
