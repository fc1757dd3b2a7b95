import re
from uuid import uuid4

import pytest


@pytest.fixture
async def page(anonymous_client):
    return await anonymous_client.get(f"/rooms/{uuid4()}")


async def test_page_allows_nothing_but_its_own_origin(page):
    sources = {directive.split(" ", 1)[1] for directive in page.headers["Content-Security-Policy"].split("; ")}

    assert sources == {"'none'", "'self'"}


async def test_page_sends_no_referrer(page):
    assert page.headers["Referrer-Policy"] == "no-referrer"


async def test_script_and_style_are_served_for_caching(page, anonymous_client):
    paths = re.findall(r'"\./(assets/[^"]+)"', page.text)

    responses = [await anonymous_client.get(f"/rooms/{path}") for path in paths]

    assert [response.headers["Content-Type"].split(";")[0] for response in responses] == ["text/javascript", "text/css"]
    assert all("immutable" in response.headers["Cache-Control"] for response in responses)


@pytest.mark.parametrize("file_name", ["missing.js", "%2E%2E", "..%2Findex.html", "%00"])
async def test_unknown_asset_is_not_found(anonymous_client, file_name):
    assert (await anonymous_client.get(f"/rooms/assets/{file_name}")).status_code == 404
