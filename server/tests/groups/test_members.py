from tests.support.appointments import create_appointment, create_series, list_appointments, send_response
from tests.support.groups import create_group_post, get_group, update_group_members
from tests.support.images import create_image


async def test_an_added_member_receives_earlier_posts(editor, outsider, group_id):
    post = await create_group_post(editor, group_id)
    await outsider.cache.synchronize()

    await update_group_members(editor, group_id, added=[outsider])

    assert await outsider.list_synced("groupPosts") == [post]


async def test_an_added_member_is_invited_to_the_appointments(employee, outsider, group_id):
    appointment = await create_appointment(employee, groupId=group_id)

    await update_group_members(employee, group_id, added=[outsider])

    assert [item["id"] for item in await list_appointments(outsider)] == [appointment["id"]]


async def test_one_request_adds_and_removes(employee, editor, participant, classmate, outsider, group_id):
    await participant.cache.synchronize()

    await update_group_members(employee, group_id, added=[outsider], removed=[classmate])

    [group] = await participant.list_synced("groups")
    assert set(group["memberIds"]) == {employee.id, editor.id, participant.id, outsider.id}


async def test_a_repeated_request_changes_nothing(employee, classmate, outsider, group_id):
    await update_group_members(employee, group_id, added=[outsider], removed=[classmate])
    expected = await get_group(employee, group_id)

    response = await update_group_members(employee, group_id, added=[outsider], removed=[classmate])

    assert (response.status_code, await get_group(employee, group_id)) == (204, expected)


async def test_a_deactivated_user_cannot_be_added(admin, employee, outsider, group_id):
    await admin.client.patch(f"/users/{outsider.id}", json={"active": False})

    response = await update_group_members(employee, group_id, added=[outsider])

    assert response.json()["code"] == "unknown_user"


async def test_the_member_count_is_limited(monkeypatch, employee, outsider, group_id):
    monkeypatch.setattr("skillyard.groups.members.MAX_MEMBER_COUNT", 4)

    response = await update_group_members(employee, group_id, added=[outsider])

    assert response.json()["code"] == "too_many_group_members"


async def test_removal_purges_the_phone(employee, participant, group_id):
    await create_group_post(employee, group_id)
    await participant.client.patch(f"/read-markers/{group_id}", json={"muted": True})
    await participant.cache.synchronize()

    await update_group_members(employee, group_id, removed=[participant])

    cache = await participant.cache.synchronize()
    assert (cache["groups"], cache["groupPosts"], cache["readMarkers"]) == ({}, {}, {})


async def test_removal_is_announced_on_an_open_socket(employee, participant, group_id, connect_socket):
    socket = await connect_socket(participant.token)

    await update_group_members(employee, group_id, removed=[participant])

    assert await socket.receive_event("sync:available") == {}


async def test_a_removed_member_receives_no_event_for_later_posts(employee, participant, group_id, connect_socket):
    socket = await connect_socket(participant.token)
    await update_group_members(employee, group_id, removed=[participant])
    await socket.receive_event("sync:available")

    await create_group_post(employee, group_id)

    await participant.client.patch(f"/read-markers/{participant.id}", json={"muted": True})
    await socket.receive_event("badge:update")
    assert socket.count_events("sync:available") == 0


async def test_removal_invalidates_image_links(runtime, employee, participant, group_id):
    await create_group_post(employee, group_id, image_ids=[await create_image(runtime, owner=employee.user)])
    [post] = await participant.list_synced("groupPosts")

    await update_group_members(employee, group_id, removed=[participant])

    assert (await participant.client.get(post["images"][0]["url"])).is_client_error


async def test_removal_withdraws_future_invitations(employee, participant, group_id):
    await create_appointment(employee, groupId=group_id)

    await update_group_members(employee, group_id, removed=[participant])

    assert await list_appointments(participant) == []


async def test_the_posts_of_a_removed_member_stay(employee, participant, group_id):
    post = await create_group_post(participant, group_id)

    await update_group_members(employee, group_id, removed=[participant])

    assert await employee.list_synced("groupPosts") == [post]


async def test_an_employee_leaves(editor, group_id):
    await update_group_members(editor, group_id, removed=[editor])

    assert await editor.list_synced("groups") == []


async def test_a_participant_cannot_leave(participant, group_id):
    assert (await update_group_members(participant, group_id, removed=[participant])).status_code == 403


async def test_the_owner_cannot_be_removed(employee, editor, group_id):
    response = await update_group_members(editor, group_id, removed=[employee])

    assert (response.status_code, response.json()["code"]) == (409, "group_owner_must_stay")


async def test_the_statement_count_is_independent_of_the_added_member_count(
    employee, outsider, create_user, group_id, record_statements
):
    await create_series(employee, groupId=group_id)
    further_users = [await create_user() for _ in range(10)]

    with record_statements() as statements_for_one:
        await update_group_members(employee, group_id, added=[outsider])
    with record_statements() as statements_for_ten:
        await update_group_members(employee, group_id, added=further_users)

    assert len(statements_for_ten) == len(statements_for_one)


async def test_a_membership_change_keeps_the_other_invitations(employee, participant, classmate, outsider, group_id):
    appointment = await create_appointment(employee, groupId=group_id)
    accepted = await send_response(participant, appointment, "accepted")
    untouched_invitations = [item for item in accepted["invitations"] if item["userId"] != classmate.id]

    await update_group_members(employee, group_id, added=[outsider], removed=[classmate])

    [updated] = await list_appointments(employee)
    assert [item for item in updated["invitations"] if item["userId"] != outsider.id] == untouched_invitations


async def test_a_membership_change_is_announced_to_an_invitee_outside_the_group(
    employee, classmate, outsider, group_id, connect_socket
):
    await create_appointment(employee, groupId=group_id, inviteeIds=[outsider.id])
    socket = await connect_socket(outsider.token)

    await update_group_members(employee, group_id, removed=[classmate])

    assert await socket.receive_event("sync:available") == {}
