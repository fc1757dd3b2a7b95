from sqlalchemy import exists, select, text

from skillyard.core.transaction import begin_read
from skillyard.models.auth import CredentialAttempt
from skillyard.models.base import Base
from tests.support.administration import decide_request, erase_user, request_deletion
from tests.support.personal_data import PRIVATE_TEXT, list_user_references
from tests.support.phone_cache import PhoneCache


async def dump_tables(runtime):
    async with begin_read(runtime) as transaction:
        return {
            name: "\n".join(sorted(await transaction.session.scalars(text(f"SELECT entry::text FROM {name} AS entry"))))
            for name in Base.metadata.tables
        }


def list_tables_containing(tables, value):
    return [name for name, rows in tables.items() if value.lower() in rows.lower()]


def list_personal_values(user):
    return [*user.user.display_name.split(), user.email, user.user.calendar_token, PRIVATE_TEXT]


async def test_fixture_fills_every_foreign_key_to_users(personal_data, editor, runtime):
    async with begin_read(runtime) as transaction:
        unused_columns = [
            str(key.parent)
            for key in list_user_references()
            if not await transaction.session.scalar(select(exists().where(key.parent == editor.user.id)))
        ]

    assert unused_columns == []


async def test_name_address_and_texts_are_in_no_table(personal_data, editor, admin, runtime, deliver_mail):
    await erase_user(admin, editor)
    await deliver_mail()

    tables = await dump_tables(runtime)
    values = list_personal_values(editor)
    assert {value: list_tables_containing(tables, value) for value in values} == {value: [] for value in values}


async def test_id_remains_only_in_the_tombstone_that_purges_other_phones(personal_data, editor, admin, runtime):
    await erase_user(admin, editor)

    tables = await dump_tables(runtime)
    assert list_tables_containing(tables, editor.id) == ["changes"]
    assert tables["changes"].count(editor.id) == 1


async def test_throttling_keeps_no_hash_of_the_address(personal_data, editor, admin, runtime):
    await erase_user(admin, editor)

    async with begin_read(runtime) as transaction:
        assert list(await transaction.session.scalars(select(CredentialAttempt))) == []


async def test_only_the_files_of_published_news_remain(personal_data, editor, admin, settings):
    await erase_user(admin, editor)

    file_names = sorted(path.name for path in settings.image_directory.rglob("*") if path.is_file())
    image_id = personal_data.published_image_id
    assert file_names == [f"{image_id}-full", f"{image_id}-thumbnail"]


async def test_other_phones_purge_their_copies(personal_data, editor, employee, admin):
    await employee.cache.synchronize()

    await erase_user(admin, editor)

    cached_text = str((await employee.cache.synchronize()).collections)
    assert [value for value in [*list_personal_values(editor), editor.id] if value in cached_text] == []


async def test_other_phones_end_up_as_after_a_fresh_sync(personal_data, editor, employee, admin):
    await employee.cache.synchronize()

    await erase_user(admin, editor)

    fresh_cache = await PhoneCache(employee.client).synchronize()
    assert (await employee.cache.synchronize()).collections == fresh_cache.collections


async def test_failure_in_the_last_step_erases_nothing(personal_data, editor, admin, runtime, settings):
    request = await request_deletion(editor)
    tables, paths = await dump_tables(runtime), sorted(settings.image_directory.rglob("*"))
    async with begin_read(runtime) as transaction:
        await transaction.session.execute(text("CREATE TABLE blocker (user_id uuid REFERENCES users)"))
        await transaction.session.execute(text("INSERT INTO blocker VALUES (:id)"), {"id": editor.user.id})
        try:
            response = await decide_request(admin, request, state="done")
        finally:
            await transaction.session.execute(text("DROP TABLE blocker"))

    assert response.status_code == 500
    assert (await dump_tables(runtime), sorted(settings.image_directory.rglob("*"))) == (tables, paths)
