import pytest

from tests.permissions.callers import ANYONE, SIGNED_IN
from tests.permissions.matrix import MATRIX, OPERATIONS, fill_placeholders


async def send_request(resources, anonymous_client, *, caller_name, method, entry):
    """Return the status that the caller gets for newly created resources."""
    caller = resources.users.get(caller_name)
    resources.caller = caller or resources.owner
    url, body = await fill_placeholders(resources, entry)

    await resources.set_active(resources.users["deactivated"], is_active=False)
    client = caller.client if caller else anonymous_client
    response = await client.request(method, url, json=body, files=entry.get_files())
    await resources.set_active(resources.users["deactivated"], is_active=True)
    return response.status_code


def get_expected_status(entry, *, caller_name, success_status):
    if caller_name in entry.allowed_callers:
        return entry.allowed_status or success_status
    return 403 if caller_name in SIGNED_IN else 401


def test_every_operation_has_an_entry():
    assert set(MATRIX) == set(OPERATIONS)


@pytest.mark.parametrize("operation_id", MATRIX)
async def test_operation_admits_exactly_its_callers(resources, anonymous_client, operation_id):
    entry = MATRIX[operation_id]
    method, success_status = OPERATIONS[operation_id]

    statuses = {
        name: await send_request(resources, anonymous_client, caller_name=name, method=method, entry=entry)
        for name in sorted(ANYONE)
    }

    assert statuses == {
        name: get_expected_status(entry, caller_name=name, success_status=success_status) for name in ANYONE
    }
