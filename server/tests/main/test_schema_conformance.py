import asyncio
import subprocess
import sys

import pytest

from skillyard.core.clock import get_system_time

SCHEMATHESIS_OPTIONS = [
    "--checks=not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance",
    "--seed=2027",
    "--max-examples=10",
    "--generation-database=none",
    "--suppress-health-check=all",
    "--warnings=off",
    "--no-shrink",
    "--exclude-operation-id=sign_out",  # It would end the session that the run uses.
]


@pytest.fixture
def clock():
    """The rate limit restarts only when time passes."""
    return get_system_time


@pytest.mark.parametrize("role", ["editor", "admin"])
async def test_generated_requests_get_documented_responses(server_url, create_user, role, tmp_path):
    user = await create_user(role)
    command = [sys.executable, "-m", "schemathesis.cli", "run", f"{server_url}/openapi.json"]

    result = await asyncio.to_thread(
        subprocess.run,
        [*command, *SCHEMATHESIS_OPTIONS, f"--header=Authorization: Bearer {user.token}"],
        cwd=tmp_path,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stdout
