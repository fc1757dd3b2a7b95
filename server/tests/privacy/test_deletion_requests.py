from uuid import uuid4

import pytest

from tests.support.administration import decide_request, erase_user, request_deletion, update_user

REASON = "Your exam is still running."


async def test_request_reaches_the_user_and_administrators_only(participant, admin, editor):
    request = await request_deletion(participant)

    assert await participant.list_synced("deletionRequests") == [request]
    assert [item["userId"] for item in await admin.list_synced("deletionRequests")] == [participant.id]
    assert await editor.list_synced("deletionRequests") == []


async def test_administrators_are_notified_without_the_name(participant, admin, connect_socket):
    socket = await connect_socket(admin.token)

    await request_deletion(participant)

    notification = await socket.receive_event("notification:new")
    assert (notification["kind"], notification["actorId"]) == ("deletionRequest", participant.id)
    assert "Amira" not in str(notification)


async def test_second_request_is_refused_while_one_is_open(participant):
    await request_deletion(participant)

    response = await participant.client.post("/deletion-requests")

    assert (response.status_code, response.json()["code"]) == (409, "deletion_already_requested")


@pytest.mark.parametrize("role", ["participant", "employee", "editor"])
async def test_other_roles_cannot_decide_even_their_own_request(create_user, role):
    user = await create_user(role)

    assert (await decide_request(user, await request_deletion(user), state="done")).status_code == 403


@pytest.mark.parametrize("body", [{"state": "rejected"}, {"state": "rejected", "reason": " "}, {"state": "open"}])
async def test_invalid_decision_is_refused(participant, admin, body):
    assert (await decide_request(admin, await request_deletion(participant), **body)).status_code == 422


async def test_unknown_request_is_not_found(admin):
    assert (await decide_request(admin, {"id": uuid4()}, state="done")).status_code == 404


async def test_user_sees_the_reason_for_a_rejection(participant, admin):
    await decide_request(admin, await request_deletion(participant), state="rejected", reason=REASON)

    [request] = await participant.list_synced("deletionRequests")
    [notification] = await participant.list_synced("notifications")
    assert (request["state"], request["reason"], notification["link"]) == ("rejected", REASON, "profile")


async def test_rejection_unlocks_the_action(participant, admin):
    await decide_request(admin, await request_deletion(participant), state="rejected", reason=REASON)

    assert (await participant.client.post("/deletion-requests")).status_code == 201


@pytest.mark.parametrize("state", ["done", "rejected"])
async def test_decision_clears_every_administrators_queue_and_notification(participant, admin, create_user, state):
    other_admin = await create_user("admin")
    request = await request_deletion(participant)
    await other_admin.cache.synchronize()

    await decide_request(admin, request, state=state, reason=REASON)

    assert await other_admin.list_synced("deletionRequests") == []
    assert await other_admin.list_synced("notifications") == []


async def test_rejected_request_cannot_be_completed(participant, admin):
    request = await request_deletion(participant)
    await decide_request(admin, request, state="rejected", reason=REASON)

    response = await decide_request(admin, request, state="done")

    assert (response.status_code, response.json()["code"]) == (409, "deletion_already_decided")


async def test_completed_request_remains_without_its_user(participant, admin):
    request = await erase_user(admin, participant)

    assert (request["state"], request["userId"], request["reason"]) == ("done", None, None)


async def test_request_of_a_deactivated_user_can_be_completed(participant, admin):
    request = await request_deletion(participant)
    await update_user(admin, participant.id, active=False)

    assert (await decide_request(admin, request, state="done")).json()["state"] == "done"


async def test_last_administrator_is_not_erased_and_the_request_stays_open(admin):
    request = await request_deletion(admin)

    response = await decide_request(admin, request, state="done")

    assert response.json()["code"] == "last_administrator"
    assert await admin.list_synced("deletionRequests") == [request]


async def test_administrator_sees_the_rejection_of_their_own_request(admin, create_user):
    request = await request_deletion(admin)
    await admin.cache.synchronize()

    await decide_request(await create_user("admin"), request, state="rejected", reason=REASON)

    assert [item["reason"] for item in await admin.list_synced("deletionRequests")] == [REASON]
