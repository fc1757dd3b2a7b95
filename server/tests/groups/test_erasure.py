import pytest

from skillyard.change_log.transaction import begin_synced_write
from skillyard.groups.erasure import erase_user_from_groups
from tests.support.groups import create_group, create_group_post, get_group, update_group_members
from tests.support.images import count_image_files, create_image


@pytest.fixture
def erase_user(runtime, admin):
    async def erase(user):
        async with begin_synced_write(runtime) as transaction:
            await erase_user_from_groups(transaction, user=user.user, administrator=admin.user)

    return erase


async def test_other_phones_drop_the_posts_and_the_membership(participant, classmate, group_id, erase_user):
    await create_group_post(participant, group_id)
    kept_post = await create_group_post(classmate, group_id)
    await classmate.cache.synchronize()

    await erase_user(participant)

    cache = await classmate.cache.synchronize()
    assert list(cache["groupPosts"]) == [kept_post["id"]]
    assert participant.id not in cache["groups"][group_id]["memberIds"]


async def test_posts_in_a_former_group_are_erased(employee, participant, group_id, erase_user):
    await create_group_post(participant, group_id)
    await update_group_members(employee, group_id, removed=[participant])
    await employee.cache.synchronize()

    await erase_user(participant)

    assert await employee.list_synced("groupPosts") == []


async def test_image_files_are_erased(runtime, participant, group_id, erase_user):
    image_id = await create_image(runtime, owner=participant.user)
    await create_group_post(participant, group_id, image_ids=[image_id])

    await erase_user(participant)

    assert count_image_files(runtime, image_id) == 0


async def test_an_owned_group_passes_to_another_employee(employee, editor, group_id, erase_user):
    await erase_user(employee)

    assert (await get_group(editor, group_id))["ownerId"] == editor.id


async def test_a_group_without_another_employee_passes_to_the_administrator(admin, employee, participant, erase_user):
    group_id = await create_group(employee, participant)

    await erase_user(employee)

    assert (await get_group(admin, group_id))["ownerId"] == admin.id


async def test_a_deactivated_employee_does_not_inherit_the_group(admin, employee, editor, group_id, erase_user):
    await admin.client.patch(f"/users/{editor.id}", json={"active": False})

    await erase_user(employee)

    assert (await get_group(admin, group_id))["ownerId"] == admin.id
