from datetime import timedelta

from skillyard.groups.schemas import MAX_MEMBER_COUNT
from tests.support.administration import import_roster, update_user
from tests.support.appointments import create_appointment
from tests.support.groups import create_group, create_group_post, get_group

HEADER = "name,email,role,group\n"
ROSTER = f"{HEADER}Nora Weber,nora@example.org,,Electronics 27\nSamir Haddou,samir@example.org,editor,\n"


def list_results(response):
    return [row["problem"] or row["outcome"] for row in response.raise_for_status().json()["rows"]]


async def list_roles_by_email(admin):
    return {user["email"]: user["role"] for user in (await admin.client.get("/users")).json() if user["id"] != admin.id}


async def test_import_creates_the_accounts(admin):
    await import_roster(admin, ROSTER)

    assert await list_roles_by_email(admin) == {"nora@example.org": "participant", "samir@example.org": "editor"}


async def test_dry_run_reports_what_the_import_then_does(admin):
    preview = await import_roster(admin, ROSTER, dry_run=True)

    assert list_results(preview) == ["created", "created"]
    assert preview.json() == (await import_roster(admin, ROSTER)).json()


async def test_dry_run_changes_nothing(admin, deliver_mail):
    await import_roster(admin, ROSTER, dry_run=True)

    assert (await list_roles_by_email(admin), await admin.list_synced("groups"), await deliver_mail()) == ({}, [], [])


async def test_second_import_creates_nothing_twice(admin, deliver_mail):
    await import_roster(admin, ROSTER)

    response = await import_roster(admin, ROSTER)

    assert list_results(response) == ["unchanged", "unchanged"]
    assert [group["name"] for group in await admin.list_synced("groups")] == ["Electronics 27"]
    assert sorted(mail.recipient for mail in await deliver_mail()) == ["nora@example.org", "samir@example.org"]


async def test_invitations_do_not_delay_a_reset_mail(admin, participant, anonymous_client, clock, deliver_mail):
    await import_roster(admin, ROSTER)
    clock.advance(timedelta(seconds=1))

    await anonymous_client.post("/auth/reset", json={"email": participant.email})

    assert (await deliver_mail())[0].recipient == participant.email


async def test_skipped_row_does_not_stop_the_others(admin):
    response = await import_roster(admin, f"{HEADER}Nora,nora,,Lost group\nSamir,samir@example.org")

    assert list_results(response) == ["invalidEmail", "created"]
    assert response.json()["newGroupNames"] == []


async def test_unclosed_quotation_mark_refuses_the_file_and_names_the_row(admin):
    response = await import_roster(
        admin, f'{HEADER}Nora,nora@example.org\n"Samir,samir@example.org\nIris,i@example.org'
    )

    assert (response.json()["code"], response.json()["details"]) == ("roster_malformed", {"rowNumber": 3})
    assert await list_roles_by_email(admin) == {}


async def test_existing_account_keeps_its_role(admin, participant):
    await import_roster(admin, f"{HEADER}Other Name,{participant.email.upper()},admin,")

    assert await list_roles_by_email(admin) == {participant.email: "participant"}


async def test_deactivated_account_is_skipped(admin, participant):
    await update_user(admin, participant.id, active=False)

    assert list_results(await import_roster(admin, f"{HEADER}Amira,{participant.email},,New")) == ["deactivatedUser"]


async def test_person_may_have_one_row_for_each_group(admin):
    rows = "Iris,iris@example.org,employee,A\nIris,iris@example.org,employee,B\nIris,iris@example.org,employee,b"

    assert list_results(await import_roster(admin, HEADER + rows)) == ["created", "addedToGroup", "unchanged"]


async def test_second_person_with_the_same_address_is_skipped(admin):
    rows = "Nora,family@example.org\nSamir,family@example.org"

    assert list_results(await import_roster(admin, HEADER + rows)) == ["created", "conflictingDuplicate"]


async def test_new_group_belongs_to_its_first_employee(admin, employee, participant):
    await import_roster(admin, f"{HEADER}Amira,{participant.email},,New\nMichael,{employee.email},,New")

    [group] = await participant.list_synced("groups")
    assert (group["ownerId"], set(group["memberIds"])) == (employee.id, {employee.id, participant.id})


async def test_new_group_without_an_employee_belongs_to_the_administrator(admin):
    await import_roster(admin, ROSTER)

    assert [group["ownerId"] for group in await admin.list_synced("groups")] == [admin.id]


async def test_joining_an_existing_group_brings_its_appointments(admin, employee, participant):
    appointment = await create_appointment(employee, groupId=await create_group(employee, name="Electronics 26"))

    await import_roster(admin, f"{HEADER}Amira,{participant.email},,electronics  26")

    assert [item["id"] for item in await participant.list_synced("appointments")] == [appointment["id"]]


async def test_name_of_several_groups_is_not_guessed(admin, employee):
    for _ in range(2):
        await create_group(employee, name="Electronics 27")

    assert list_results(await import_roster(admin, ROSTER)) == ["ambiguousGroup", "created"]


async def test_administrator_cannot_import_themselves_into_a_group(admin, employee):
    group_id = await create_group(employee, name="Counselling")

    response = await import_roster(admin, f"{HEADER}Ruth,{admin.email},,Counselling")

    assert list_results(response) == ["ownMembership"]
    assert (await get_group(employee, group_id))["memberIds"] == [employee.id]


async def test_administrator_cannot_import_another_account_into_a_group_with_posts(admin, employee):
    group_id = await create_group(employee, name="Counselling")
    await create_group_post(employee, group_id)

    response = await import_roster(admin, f"{HEADER}Ruth,ruth.private@example.org,,Counselling")

    assert list_results(response) == ["closedGroup"]
    assert (await get_group(employee, group_id))["memberIds"] == [employee.id]


async def test_administrator_who_is_a_member_imports_into_a_group_with_posts(admin, employee):
    await create_group_post(employee, await create_group(employee, admin, name="Electronics 27"))

    assert list_results(await import_roster(admin, ROSTER)) == ["created", "created"]


async def test_second_import_accepts_the_members_of_a_group_with_posts(admin, employee, participant):
    await create_group_post(employee, await create_group(employee, participant, name="Counselling"))

    response = await import_roster(admin, f"{HEADER}Amira,{participant.email},,Counselling")

    assert list_results(response) == ["unchanged"]


async def test_rows_beyond_a_groups_limit_are_skipped(admin):
    rows = "".join(f"Trainee {index},trainee{index}@example.org,,Intake\n" for index in range(MAX_MEMBER_COUNT))

    assert list_results(await import_roster(admin, HEADER + rows))[-2:] == ["created", "fullGroup"]


async def test_statement_count_does_not_grow_with_the_rows_or_groups(admin, record_statements):
    statement_counts = []
    for row_count in (2, 200):
        keys = [f"{row_count}.{index}" for index in range(row_count)]
        rows = "".join(f"Trainee,{key}@example.org,,Class {key}\n" for key in keys)
        with record_statements() as statements:
            await import_roster(admin, HEADER + rows)
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
