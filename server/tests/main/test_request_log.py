import io
import json

import pytest
import structlog

from skillyard.main.logging import configure_logging


@pytest.fixture
def log_stream():
    stream = io.StringIO()
    configure_logging(stream=stream)
    yield stream
    structlog.reset_defaults()


@pytest.fixture
def failing_route(application):
    @application.api.get("/failure/{secret}")
    async def raise_error(secret: str):
        raise ValueError(secret)


async def test_log_line_has_the_id_of_the_response(anonymous_client, log_stream):
    response = await anonymous_client.get("/health")

    line = json.loads(log_stream.getvalue())
    assert (line["request_id"], line["route"], line["status"]) == (response.headers["x-request-id"], "/health", 200)


async def test_log_holds_no_calendar_token(anonymous_client, participant, log_stream):
    await anonymous_client.get(f"/calendar/{participant.user.calendar_token}.ics")

    assert json.loads(log_stream.getvalue())["route"] == "/calendar/{token}.ics"


async def test_unexpected_error_has_the_error_format(anonymous_client, failing_route, log_stream):
    response = await anonymous_client.get("/failure/text")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


async def test_unexpected_error_is_logged_without_its_values(anonymous_client, failing_route, log_stream):
    await anonymous_client.get("/failure/private-text")

    assert "builtins.ValueError" in log_stream.getvalue()
    assert "private-text" not in log_stream.getvalue()
