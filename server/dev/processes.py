"""Starts server processes on loopback for tests and benchmarks."""

import asyncio
import os
import socket
import sys
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

from skillyard.core.settings import Settings

SERVE_COMMAND = [str(Path(sys.executable).with_name("skillyard")), "serve"]
START_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    url: str
    process: asyncio.subprocess.Process


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the variables that give another process the same settings. SMTP points at a closed loopback port."""
    environment = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "TIME_ZONE": settings.time_zone.key,
        "IMAGE_DIRECTORY": str(settings.image_directory),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
    }
    return environment | ({"REDIS_URL": settings.redis_url} if settings.redis_url else {})


@asynccontextmanager
async def run_server_process(
    environment: Mapping[str, str], *, command: Sequence[str] = SERVE_COMMAND
) -> AsyncIterator[ServerProcess]:
    """Run `command` until the block ends. It must answer GET /health on PORT."""
    port = environment.get("PORT") or str(find_free_port())
    process = await asyncio.create_subprocess_exec(
        *command, env={**os.environ, **environment, "PORT": port}, stdout=asyncio.subprocess.DEVNULL
    )
    server = ServerProcess(f"http://127.0.0.1:{port}", process)
    try:
        await wait_until_healthy(server)
        yield server
    finally:
        if process.returncode is None:
            process.terminate()
        await process.wait()


async def wait_until_healthy(server: ServerProcess) -> None:
    async with asyncio.timeout(START_TIMEOUT_SECONDS), httpx.AsyncClient() as client:
        while server.process.returncode is None:
            try:
                (await client.get(f"{server.url}/health")).raise_for_status()
            except httpx.HTTPError:
                await asyncio.sleep(0.1)
            else:
                return
    raise RuntimeError(f"the server process exited with code {server.process.returncode}")
