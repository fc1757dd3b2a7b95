import pytest

from skillyard.auth.throttling import MAX_ATTEMPTS_FROM_ONE_ADDRESS
from tests.support.administration import NEW_PASSWORD, parse_code, redeem_code, sign_in


async def change_password(user, *, current=None, new=NEW_PASSWORD):
    body = {"currentPassword": current or user.password, "newPassword": new}
    return await user.client.put("/profile/password", json=body)


@pytest.mark.parametrize("byte_count", [10, 100])
async def test_new_password_signs_in(participant, anonymous_client, byte_count):
    await change_password(participant, new="p" * byte_count)

    assert (await sign_in(anonymous_client, email=participant.email, password="p" * byte_count)).is_success


async def test_bytes_beyond_the_72nd_count(participant, anonymous_client):
    await change_password(participant, new="p" * 99 + "a")

    assert (await sign_in(anonymous_client, email=participant.email, password="p" * 99 + "b")).status_code == 401


async def test_previous_password_stops_working(participant, anonymous_client):
    await change_password(participant)

    response = await sign_in(anonymous_client, email=participant.email, password=participant.password)
    assert response.status_code == 401


async def test_only_other_devices_are_signed_out(participant, anonymous_client, create_client):
    response = await sign_in(anonymous_client, email=participant.email, password=participant.password)
    other_device = create_client(response.json()["token"])

    await change_password(participant)

    assert (await other_device.get("/sync")).status_code == 401
    assert (await participant.client.get("/sync")).status_code == 200


async def test_pending_reset_code_stops_working(participant, anonymous_client, deliver_mail):
    await anonymous_client.post("/auth/reset", json={"email": participant.email})
    [mail] = await deliver_mail()

    await change_password(participant)

    assert (await redeem_code(anonymous_client, email=participant.email, code=parse_code(mail))).status_code == 422


async def test_wrong_current_password_is_not_status_401(participant):
    response = await change_password(participant, current="not-the-password")

    assert (response.status_code, response.json()["code"]) == (422, "wrong_password")


async def test_short_password_is_refused(participant):
    assert (await change_password(participant, new="p" * 9)).json()["code"] == "invalid_input"


async def test_repeated_wrong_passwords_are_throttled(participant):
    for _ in range(MAX_ATTEMPTS_FROM_ONE_ADDRESS):
        await change_password(participant, current="not-the-password")

    assert (await change_password(participant)).status_code == 429
