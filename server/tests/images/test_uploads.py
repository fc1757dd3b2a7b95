import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

from skillyard.images.jobs import UNATTACHED_UPLOAD_RETENTION, delete_expired_uploads
from tests.support.images import count_image_files, create_image, encode_image
from tests.support.news import save_post


async def request_upload(client, content=None, **fields):
    files = {"file": ("photo.jpg", content or encode_image(), "image/jpeg")}
    return await client.post("/images", files=files, data=fields)


async def test_heic_upload_is_stored_and_served_as_jpeg(participant, anonymous_client):
    image = (await request_upload(participant.client, encode_image("HEIF"))).json()

    download = await anonymous_client.get(image["url"])

    assert (image["mime"], image["width"], image["height"]) == ("image/jpeg", 64, 48)
    assert (download.headers["content-type"], len(download.content)) == ("image/jpeg", image["bytes"])


async def test_type_comes_from_the_content_and_not_the_name(participant):
    response = await request_upload(participant.client, encode_image("GIF"))

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_image")


async def test_upload_needs_a_session(anonymous_client):
    assert (await request_upload(anonymous_client)).status_code == 401


async def test_concurrent_retries_store_one_image(participant):
    image_id = str(uuid4())

    responses = await asyncio.gather(*(request_upload(participant.client, id=image_id) for _ in range(3)))

    assert [response.json()["id"] for response in responses] == [image_id] * 3


async def test_id_of_another_users_image_is_refused(participant, employee):
    image = (await request_upload(participant.client)).json()

    response = await request_upload(employee.client, encode_image(size=(300, 300)), id=image["id"])

    assert response.status_code == 409
    assert len((await participant.client.get(image["url"])).content) == image["bytes"]


async def test_upload_can_be_retried_after_a_failed_disk_write(participant, runtime, settings):
    image_id = uuid4()
    blocking_file = settings.image_directory / image_id.hex[:2]
    blocking_file.touch()
    assert (await request_upload(participant.client, id=str(image_id))).status_code == 503

    blocking_file.unlink()
    await request_upload(participant.client, id=str(image_id))

    assert count_image_files(runtime, image_id) == 2


async def test_only_old_unattached_uploads_are_deleted(runtime, editor, clock):
    abandoned_id, attached_id = [await create_image(runtime, owner=editor) for _ in range(2)]
    await save_post(editor, imageIds=[str(attached_id)])
    clock.advance(UNATTACHED_UPLOAD_RETENTION + timedelta(minutes=1))
    recent_id = await create_image(runtime, owner=editor)

    await delete_expired_uploads(runtime)

    assert [count_image_files(runtime, image_id) for image_id in (abandoned_id, attached_id, recent_id)] == [0, 2, 2]


async def test_retry_restarts_the_retention(runtime, participant, clock):
    image = (await request_upload(participant.client)).json()
    clock.advance(UNATTACHED_UPLOAD_RETENTION + timedelta(minutes=1))

    await request_upload(participant.client, id=image["id"])
    await delete_expired_uploads(runtime)

    assert count_image_files(runtime, UUID(image["id"])) == 2
