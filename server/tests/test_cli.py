import asyncio

import pytest
from typer.testing import CliRunner

from dev.processes import build_environment, find_free_port
from skillyard.cli import app

ADMIN_ARGUMENTS = ["create-admin", "--email", "Office@example.org", "--name", "Office"]
PASSWORD_INPUT = "a long password\na long password\n"


@pytest.fixture
def run_command(runtime):
    async def run(arguments, *, input_text=None, **environment):
        variables = build_environment(runtime.settings) | environment
        return await asyncio.to_thread(CliRunner().invoke, app, arguments, input_text, variables)

    return run


async def test_created_admin_can_sign_in(run_command, anonymous_client):
    await run_command(ADMIN_ARGUMENTS, input_text=PASSWORD_INPUT)

    credentials = {"email": "office@example.org", "password": "a long password"}
    assert (await anonymous_client.post("/auth/login", json=credentials)).json()["user"]["role"] == "admin"


async def test_create_admin_refuses_a_taken_address(run_command):
    await run_command(ADMIN_ARGUMENTS, input_text=PASSWORD_INPUT)

    result = await run_command(ADMIN_ARGUMENTS, input_text=PASSWORD_INPUT)

    assert (result.exit_code, "belongs to another user" in result.stderr) == (1, True)


async def test_serve_has_no_default_secret(run_command):
    result = await run_command(["serve"], SECRET_KEY=None)

    assert (result.exit_code, result.stderr) == (1, "SECRET_KEY: Field required\n")


async def test_serve_refuses_a_public_url_without_tls(run_command):
    result = await run_command(["serve"], PUBLIC_URL="http://skillyard.example")

    assert (result.exit_code, "must start with https://" in result.stderr) == (1, True)


async def test_serve_refuses_an_unmigrated_database(run_command, empty_database_url):
    result = await run_command(["serve"], DATABASE_URL=empty_database_url)

    assert (result.exit_code, "skillyard migrate" in result.stderr) == (1, True)


async def test_unreachable_database_gives_one_line(run_command):
    result = await run_command(["migrate"], DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/skillyard")

    assert (result.exit_code, len(result.stderr.splitlines())) == (1, 1)


async def test_serve_refuses_a_turn_server_without_its_secret(run_command):
    result = await run_command(["serve"], TURN_URL="turn:127.0.0.1:3478")

    assert (result.exit_code, "TURN_SECRET must be set" in result.stderr) == (1, True)
