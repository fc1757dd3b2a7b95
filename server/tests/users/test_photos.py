from tests.support.administration import get_person, set_photo
from tests.support.images import count_image_files, create_image


async def test_other_users_see_the_photo(participant, employee, runtime, anonymous_client):
    await set_photo(participant, await create_image(runtime, owner=participant))

    response = await anonymous_client.get((await get_person(employee, participant.id))["photoUrl"])

    assert response.headers["content-type"] == "image/jpeg"


async def test_changing_the_photo_deletes_the_previous_files(participant, runtime):
    image_ids = [await create_image(runtime, owner=participant) for _ in range(2)]

    for image_id in image_ids:
        await set_photo(participant, image_id)

    assert [count_image_files(runtime, image_id) for image_id in image_ids] == [0, 2]


async def test_setting_the_same_photo_twice_keeps_it(participant, runtime):
    image_id = await create_image(runtime, owner=participant)

    await set_photo(participant, image_id)
    await set_photo(participant, image_id)

    assert count_image_files(runtime, image_id) == 2


async def test_removing_the_photo_deletes_it_everywhere(participant, employee, runtime):
    image_id = await create_image(runtime, owner=participant)
    await set_photo(participant, image_id)
    await employee.cache.synchronize()

    await participant.client.delete("/profile/photo")

    assert (await get_person(employee, participant.id))["photoUrl"] is None
    assert count_image_files(runtime, image_id) == 0


async def test_another_users_upload_is_refused(participant, employee, runtime):
    response = await set_photo(participant, await create_image(runtime, owner=employee))

    assert response.json()["code"] == "unknown_image"
