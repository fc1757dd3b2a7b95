import httpx
import pytest

from dev.processes import build_environment, find_free_port
from skillyard.core.clock import get_system_time
from tests.support.phone_cache import PhoneCache


@pytest.fixture
def clock():
    """The server processes run on the system clock."""
    return get_system_time


@pytest.fixture
def environment(application):
    return build_environment(application.runtime.settings) | {"PORT": str(find_free_port())}


@pytest.fixture
def process_url(environment):
    """Stays the same when a test restarts the server process."""
    return f"http://127.0.0.1:{environment['PORT']}"


@pytest.fixture
async def remote_employee(employee, process_url):
    """`employee`, talking to the server process."""
    async with httpx.AsyncClient(base_url=process_url, headers=employee.client.headers) as client:
        employee.client = client
        employee.cache = PhoneCache(client)
        yield employee
