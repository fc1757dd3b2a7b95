import json
from io import BytesIO
from zipfile import ZipFile

from skillyard.images.files import get_image_path
from tests.support.images import create_image
from tests.support.personal_data import COLLEAGUE_TEXT, PRIVATE_TEXT


async def download_files(user):
    response = (await user.client.get("/profile/export")).raise_for_status()
    with ZipFile(BytesIO(response.content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


async def test_export_needs_a_session(anonymous_client):
    assert (await anonymous_client.get("/profile/export")).status_code == 401


async def test_every_kind_of_record_is_filled(personal_data, editor):
    files = await download_files(editor)

    assert [name for name, content in files.items() if name.endswith(".json") and not json.loads(content)] == []


async def test_records_hold_the_users_own_texts(personal_data, editor):
    files = await download_files(editor)

    assert json.loads(files["account.json"])[0]["email"] == editor.email
    assert [message["text"] for message in json.loads(files["messages.json"])] == [PRIVATE_TEXT, PRIVATE_TEXT]


async def test_export_holds_no_secret_and_nothing_of_other_people(personal_data, editor, employee):
    content = b"".join((await download_files(editor)).values())

    secrets = [editor.user.hashed_password, editor.user.calendar_token]
    foreign_values = [COLLEAGUE_TEXT, employee.email, employee.id]
    assert [value for value in secrets + foreign_values if value.encode() in content] == []


async def test_export_holds_only_the_users_own_images(participant, employee, runtime, settings):
    image_id = await create_image(runtime, owner=participant)
    await create_image(runtime, owner=employee)

    files = await download_files(participant)

    assert {name: content for name, content in files.items() if name.startswith("images/")} == {
        f"images/{image_id}.jpg": get_image_path(settings, image_id=image_id).read_bytes()
    }
