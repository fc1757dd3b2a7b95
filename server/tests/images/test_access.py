from uuid import uuid4

import pytest
from sqlalchemy import update

from skillyard.auth.sessions import find_viewer_by_token
from skillyard.change_log.scopes import Membership, add_scope_members, remove_scope_members
from skillyard.change_log.transaction import begin_synced_write
from skillyard.images.attachments import attach_images, detach_images
from skillyard.images.files import ImageVariant
from skillyard.images.signed_urls import build_image_url
from skillyard.models.change_log import Collection
from skillyard.models.users import User
from tests.support.images import count_image_files, create_image

SCOPE_ID = uuid4()
HOLDER_ID = uuid4()


@pytest.fixture
def build_url(runtime):
    async def build(user, image_id, variant=ImageVariant.FULL):
        viewer = await find_viewer_by_token(runtime, token=user.token)
        return build_image_url(runtime.settings, image_id=image_id, session_id=viewer.session_id, variant=variant)

    return build


@pytest.fixture
def get_status(anonymous_client):
    async def get(url):
        return (await anonymous_client.get(url)).status_code

    return get


@pytest.fixture
async def image_id(runtime, employee, participant):
    """An image of `employee` in a message that `participant` can see too."""
    image_id = await create_image(runtime, owner=employee)
    async with begin_synced_write(runtime) as transaction:
        memberships = [Membership(SCOPE_ID, user.id) for user in (employee, participant)]
        await add_scope_members(transaction, memberships=memberships)
        await attach_to_message(transaction, image_id=image_id, message_id=HOLDER_ID, actor=employee)
    return image_id


async def attach_to_message(transaction, *, image_id, message_id, actor):
    await attach_images(
        transaction,
        image_ids=[image_id],
        collection=Collection.MESSAGES,
        holder_id=message_id,
        scope_id=SCOPE_ID,
        actor_id=actor.id,
    )


@pytest.mark.parametrize("variant", ImageVariant)
async def test_member_downloads_a_privately_cached_image(anonymous_client, participant, image_id, build_url, variant):
    response = await anonymous_client.get(await build_url(participant, image_id, variant))

    assert response.status_code == 200
    assert response.headers["cache-control"].startswith("private")


async def test_administrator_outside_the_scope_has_no_access(admin, image_id, build_url, get_status):
    assert await get_status(await build_url(admin, image_id)) == 404


async def test_unattached_upload_is_readable_by_its_owner_only(runtime, employee, participant, build_url, get_status):
    image_id = await create_image(runtime, owner=employee)

    assert await get_status(await build_url(employee, image_id)) == 200
    assert await get_status(await build_url(participant, image_id)) == 404


async def test_signature_is_valid_for_one_image(runtime, employee, image_id, build_url, get_status):
    other_id = await create_image(runtime, owner=employee)
    url = await build_url(employee, image_id)

    assert await get_status(url.replace(str(image_id), str(other_id))) == 404


async def test_url_stops_working_when_the_owner_leaves_the_scope(runtime, employee, image_id, build_url, get_status):
    async with begin_synced_write(runtime) as transaction:
        await remove_scope_members(transaction, memberships=[Membership(SCOPE_ID, employee.id)])

    assert await get_status(await build_url(employee, image_id)) == 404


async def test_url_stops_working_after_sign_out(participant, image_id, build_url, get_status):
    url = await build_url(participant, image_id)

    await participant.client.post("/auth/logout")

    assert await get_status(url) == 404


async def test_url_stops_working_after_deactivation(runtime, participant, image_id, build_url, get_status):
    url = await build_url(participant, image_id)

    async with begin_synced_write(runtime) as transaction:
        await transaction.session.execute(update(User).where(User.id == participant.id).values(is_active=False))

    assert await get_status(url) == 404


async def test_image_stays_while_another_holder_has_it(runtime, employee, image_id):
    async with begin_synced_write(runtime) as transaction:
        await attach_to_message(transaction, image_id=image_id, message_id=uuid4(), actor=employee)
        await detach_images(transaction, collection=Collection.MESSAGES, holder_ids=[HOLDER_ID])

    assert count_image_files(runtime, image_id) == 2


async def test_holder_with_the_same_id_in_another_collection_detaches_nothing(runtime, image_id):
    async with begin_synced_write(runtime) as transaction:
        await detach_images(transaction, collection=Collection.GROUP_POSTS, holder_ids=[HOLDER_ID])

    assert count_image_files(runtime, image_id) == 2


async def test_files_are_deleted_only_after_the_commit(runtime, image_id):
    async with begin_synced_write(runtime) as transaction:
        await detach_images(transaction, collection=Collection.MESSAGES, holder_ids=[HOLDER_ID])
        assert count_image_files(runtime, image_id) == 2

    assert count_image_files(runtime, image_id) == 0
