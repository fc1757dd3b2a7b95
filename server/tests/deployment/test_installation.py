import asyncio
import os
import subprocess
import sys
import zipfile
from pathlib import Path

import httpx
import pytest

from dev.processes import run_server_process

pytestmark = pytest.mark.deployment

SERVER_DIRECTORY = Path(__file__).parents[2]
CREDENTIALS = {"email": "office@example.org", "password": "a long password"}


@pytest.fixture(scope="module")
def bin_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("environment")
    subprocess.run([sys.executable, "-m", "venv", directory], check=True)
    return directory / "bin"


@pytest.fixture(scope="module")
def wheel_path(bin_directory, tmp_path_factory):
    directory = tmp_path_factory.mktemp("wheel")
    subprocess.run([bin_directory / "pip", "wheel", "-q", "--no-deps", "-w", directory, SERVER_DIRECTORY], check=True)
    return next(directory.iterdir())


@pytest.fixture(params=["wheel", "git"])
def installed_command(request, bin_directory, wheel_path):
    git_url = f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"
    subprocess.run([bin_directory / "pip", "uninstall", "-q", "-y", "skillyard"], check=True)
    subprocess.run(
        [bin_directory / "pip", "install", "-q", wheel_path if request.param == "wheel" else git_url], check=True
    )
    return str(bin_directory / "skillyard")


def test_wheel_holds_only_the_server(wheel_path):
    top_directories = {name.split("/")[0].split("-")[0] for name in zipfile.ZipFile(wheel_path).namelist()}

    assert top_directories == {"skillyard"}


async def test_administrator_signs_in_to_a_new_installation(
    installed_command, environment, empty_database_url, tmp_path, monkeypatch
):
    monkeypatch.chdir(tmp_path)
    environment["DATABASE_URL"] = empty_database_url
    admin_options = ["--email", CREDENTIALS["email"], "--name", "Office", "--password", CREDENTIALS["password"]]
    for arguments in (["migrate"], ["create-admin", *admin_options]):
        await asyncio.to_thread(subprocess.check_call, [installed_command, *arguments], env=os.environ | environment)

    async with (
        run_server_process(environment, command=[installed_command, "serve"]) as server,
        httpx.AsyncClient(base_url=server.url) as client,
    ):
        response = await client.post("/auth/login", json=CREDENTIALS)

    assert response.json()["user"]["role"] == "admin"
