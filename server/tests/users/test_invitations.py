from datetime import timedelta

import pytest

from tests.support.administration import NEW_PASSWORD, invite_user, parse_code, redeem_code, sign_in, update_user


async def test_invited_user_sets_a_password_and_signs_in(admin, deliver_mail, anonymous_client):
    user = await invite_user(admin)
    [mail] = await deliver_mail()

    await redeem_code(anonymous_client, email=mail.recipient, code=parse_code(mail))

    response = await sign_in(anonymous_client, email=user["email"], password=NEW_PASSWORD)
    assert response.json()["user"]["id"] == user["id"]


async def test_invited_user_cannot_sign_in_with_an_empty_password(admin, anonymous_client):
    user = await invite_user(admin)

    assert (await sign_in(anonymous_client, email=user["email"], password="")).status_code == 401


@pytest.mark.parametrize(("age_days", "expected_status"), [(13, 204), (14, 422)])
async def test_invitation_lasts_14_days(admin, deliver_mail, anonymous_client, clock, age_days, expected_status):
    await invite_user(admin)
    [mail] = await deliver_mail()

    clock.advance(timedelta(days=age_days))

    response = await redeem_code(anonymous_client, email=mail.recipient, code=parse_code(mail))
    assert response.status_code == expected_status


async def test_resending_replaces_the_code(admin, deliver_mail, anonymous_client):
    user = await invite_user(admin)
    await deliver_mail()

    await admin.client.post(f"/users/{user['id']}/invitation")

    first_code, second_code = map(parse_code, await deliver_mail())
    assert (await redeem_code(anonymous_client, email=user["email"], code=first_code)).status_code == 422
    assert (await redeem_code(anonymous_client, email=user["email"], code=second_code)).status_code == 204


async def test_resending_is_refused_once_a_password_is_set(admin, participant):
    response = await admin.client.post(f"/users/{participant.id}/invitation")

    assert response.json()["code"] == "password_already_set"


async def test_resending_is_refused_for_a_deactivated_user(admin):
    user = await invite_user(admin)
    await update_user(admin, user["id"], active=False)

    response = await admin.client.post(f"/users/{user['id']}/invitation")

    assert response.json()["code"] == "user_deactivated"


async def test_changing_the_address_invalidates_a_reset_code(admin, participant, deliver_mail, anonymous_client):
    await anonymous_client.post("/auth/reset", json={"email": participant.email})
    [mail] = await deliver_mail()

    await update_user(admin, participant.id, email="new@example.org")

    assert (await redeem_code(anonymous_client, email="new@example.org", code=parse_code(mail))).status_code == 422


async def test_correcting_the_address_sends_the_invitation_only_to_the_new_one(admin, deliver_mail):
    user = await invite_user(admin, email="typo@example.org")

    await update_user(admin, user["id"], email="correct@example.org")

    assert [mail.recipient for mail in await deliver_mail()] == ["correct@example.org"]


async def test_renaming_sends_no_second_invitation(admin, deliver_mail):
    user = await invite_user(admin)

    await update_user(admin, user["id"], displayName="Nora Lang", email=user["email"])

    assert len(await deliver_mail()) == 1


async def test_reactivating_a_user_without_a_password_invites_them_again(admin, deliver_mail, anonymous_client):
    user = await invite_user(admin)
    await update_user(admin, user["id"], active=False)

    await update_user(admin, user["id"], active=True)

    [mail] = await deliver_mail()
    assert (await redeem_code(anonymous_client, email=user["email"], code=parse_code(mail))).status_code == 204
