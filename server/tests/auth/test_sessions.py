from datetime import timedelta

import jwt
from sqlalchemy import func, select

from skillyard.auth.jobs import delete_expired_credentials
from skillyard.core.transaction import begin_read
from skillyard.models.auth import UserSession


async def test_request_without_a_token_is_refused(anonymous_client):
    response = await anonymous_client.get("/sync")

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


async def test_token_signed_with_another_key_is_refused(create_client, participant):
    claims = jwt.decode(participant.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("another-key-that-also-has-32-characters", "HS256"), "HS256")

    assert (await create_client(token).get("/sync")).status_code == 401


async def test_sign_out_revokes_the_token(participant):
    await participant.client.post("/auth/logout")

    assert (await participant.client.get("/sync")).status_code == 401


async def test_sign_out_keeps_other_sessions(anonymous_client, create_client, participant):
    login = await anonymous_client.post(
        "/auth/login", json={"email": participant.email, "password": participant.password}
    )

    await participant.client.post("/auth/logout")

    assert (await create_client(login.json()["token"]).get("/sync")).status_code == 200


async def test_session_in_use_stays_valid(participant, clock):
    for _ in range(5):
        clock.advance(timedelta(days=80))
        response = await participant.client.get("/sync")

    assert response.status_code == 200


async def test_idle_session_expires(participant, clock):
    clock.advance(timedelta(days=90))

    assert (await participant.client.get("/sync")).status_code == 401


async def test_expired_session_is_deleted(participant, clock, runtime):
    clock.advance(timedelta(days=90))

    await delete_expired_credentials(runtime)

    async with begin_read(runtime) as transaction:
        assert await transaction.session.scalar(select(func.count()).select_from(UserSession)) == 0
