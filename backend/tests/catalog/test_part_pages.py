from io import BytesIO

import pytest
from PIL import Image

from rennbuch.catalog.images import get_image_directory
from tests.helpers import submit_form


def create_png(size=(2400, 1200)):
    output = BytesIO()
    Image.new("RGB", size, "orange").save(output, "PNG")
    return output.getvalue()


@pytest.fixture
def submit_offer(staff_browser):
    """Posts the edit form as it was displayed for a $479 part with 10 in stock."""

    async def post_form(part, **changes):
        values = {
            "displayed_price_cents": 47_900,
            "displayed_stock_on_hand": 10,
            "displayed_is_listed": "True",
            "price": "479.00",
            "stock": "10",
            "is_listed": "true",
        } | changes
        filled_values = {name: value for name, value in values.items() if value is not None}
        return await submit_form(staff_browser, f"/back-office/parts/{part.id}", filled_values)

    return post_form


@pytest.fixture
def upload_image(staff_browser):
    async def post_image(part, content):
        path = f"/back-office/parts/{part.id}/image"
        return await submit_form(staff_browser, path, files={"image": ("photo.png", content)})

    return post_image


@pytest.mark.parametrize("path", ["/back-office/parts", "/back-office/parts/imports"])
async def test_customer_has_no_access(create_browser, user, path):
    response = await (await create_browser(user)).get(path)

    assert response.status_code == 403


async def test_search_finds_an_unlisted_part(create_part, staff_browser):
    await create_part(sku="OLD-PADS", is_listed=False)
    await create_part(sku="INTAKE")

    response = await staff_browser.get("/back-office/parts", params={"q": "old-pads", "system": ""})

    assert "OLD-PADS" in response.text
    assert "INTAKE" not in response.text


@pytest.mark.parametrize("locale", ["en", "fr"])
async def test_part_name_is_escaped(create_part, staff_browser, locale):
    part = await create_part(name_en="<b>Pads</b>", name_fr="<b>Pads</b>", power_delta_kw=3)

    response = await staff_browser.get(f"/back-office/parts/{part.id}", params={"lang": locale})

    assert "&lt;b&gt;Pads" in response.text
    assert "<b>" not in response.text


async def test_saved_price_and_stock_reach_the_catalog(create_part, submit_offer, get_page):
    await submit_offer(await create_part(), price="1 249,99", stock="3")

    (item,) = (await get_page())["items"]
    assert (item["priceCents"], item["stockQty"]) == (124_999, 3)


async def test_unchecked_part_leaves_the_catalog(create_part, submit_offer, list_skus):
    await submit_offer(await create_part(), is_listed=None)

    assert await list_skus() == []


async def test_invalid_price_is_shown_again_with_its_error(create_part, submit_offer):
    response = await submit_offer(await create_part(), price="12,3,4")

    assert response.status_code == 422
    assert 'value="12,3,4"' in response.text
    assert "Enter a number" in response.text


async def test_price_edit_does_not_undo_a_sale(create_part, submit_offer, get_page):
    await submit_offer(await create_part(stock_on_hand=9), price="500")

    assert (await get_page())["items"][0]["stockQty"] == 9


async def test_stock_edit_after_a_sale_is_refused(create_part, submit_offer, get_page):
    response = await submit_offer(await create_part(stock_on_hand=9), stock="15")

    assert "The stock changed to 9" in response.text
    assert (await get_page())["items"][0]["stockQty"] == 9


async def test_uploaded_image_is_served_downscaled(
    create_part, upload_image, get_page, anonymous_client
):
    await upload_image(await create_part(), create_png())

    response = await anonymous_client.get((await get_page())["items"][0]["imageUrl"])

    assert response.headers["Content-Type"] == "image/webp"
    assert Image.open(BytesIO(response.content)).size == (1200, 600)


@pytest.mark.parametrize("content", [b"<svg/>", create_png()[:200]], ids=["svg", "truncated"])
async def test_invalid_image_keeps_the_previous_one(create_part, upload_image, get_page, content):
    response = await upload_image(await create_part(image_file_name="old.png"), content)

    assert response.status_code == 422
    assert (await get_page())["items"][0]["imageUrl"] == "/catalog/images/old.png"


async def test_image_can_be_removed(create_part, staff_browser, get_page):
    part = await create_part(image_file_name="old.png")

    await submit_form(staff_browser, f"/back-office/parts/{part.id}/image/remove")

    assert (await get_page())["items"][0]["imageUrl"] is None


async def test_svg_is_served_in_a_sandbox(anonymous_client):
    get_image_directory().mkdir(parents=True)
    (get_image_directory() / "pads.svg").write_text("<svg/>")

    response = await anonymous_client.get("/catalog/images/pads.svg")

    assert "sandbox" in response.headers["Content-Security-Policy"]
