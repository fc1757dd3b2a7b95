from datetime import timedelta
from uuid import uuid4

import pytest

from skillyard.core.errors import TooManyRequestsError
from skillyard.core.rate_limiter import MAX_REQUESTS_PER_MINUTE, RateLimiter
from skillyard.main.body_limit import MAX_BODY_BYTES

JSON_HEADERS = {"content-type": "application/json"}


@pytest.fixture
def exhausted_session(clock):
    rate_limiter, session_id = RateLimiter(), uuid4()
    for _ in range(MAX_REQUESTS_PER_MINUTE):
        rate_limiter.register_request(session_id=session_id, now=clock.now)
    return rate_limiter, session_id


async def test_oversized_body_is_refused(anonymous_client):
    response = await anonymous_client.post("/auth/login", content=b" " * (MAX_BODY_BYTES + 1), headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


async def test_oversized_body_without_a_length_is_refused(anonymous_client):
    async def generate_chunks():
        for _ in range(2):
            yield b" " * MAX_BODY_BYTES

    response = await anonymous_client.post("/auth/login", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.status_code == 413


@pytest.mark.parametrize("text", [rb"a\u0000b", rb"\ud800"])
async def test_text_that_postgresql_cannot_store_is_refused(anonymous_client, text):
    body = b'{"email": "%s"}' % text

    assert (await anonymous_client.post("/auth/reset", content=body, headers=JSON_HEADERS)).status_code == 422


async def test_validation_error_does_not_repeat_the_password(anonymous_client):
    body = {"email": "amira@example.org", "code": "ABCDEFGH", "password": "secret"}

    response = await anonymous_client.post("/auth/reset/confirm", json=body)

    assert response.json() == {
        "code": "invalid_input",
        "message": "body.password: String should have at least 10 characters",
    }


def test_request_above_the_rate_limit_is_refused(exhausted_session, clock):
    rate_limiter, session_id = exhausted_session

    with pytest.raises(TooManyRequestsError):
        rate_limiter.register_request(session_id=session_id, now=clock.now)


def test_rate_limit_restarts_each_minute(exhausted_session, clock):
    rate_limiter, session_id = exhausted_session

    rate_limiter.register_request(session_id=session_id, now=clock.now + timedelta(minutes=1))

    assert rate_limiter.request_counts[session_id] == 1
