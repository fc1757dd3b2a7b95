"""Runs system programs for deployment tests and benchmarks, each on its own loopback port."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from typing import TypeVar

from dev.processes import find_free_port

Value = TypeVar("Value")


async def wait_until(get_value: Callable[[], Awaitable[Value]], *, timeout_seconds: float = 30) -> Value:
    """Return the first truthy result of `get_value`."""
    async with asyncio.timeout(timeout_seconds):
        while not (value := await get_value()):  # noqa: ASYNC110 (another process changes the value)
            await asyncio.sleep(0.1)
    return value


@asynccontextmanager
async def run_listening_program(*command: str, port: int) -> AsyncIterator[None]:
    async def is_listening() -> bool:
        try:
            _, writer = await asyncio.open_connection("127.0.0.1", port)
        except OSError:
            return False
        writer.close()
        return True

    process = await asyncio.create_subprocess_exec(*command, stdout=asyncio.subprocess.DEVNULL)
    try:
        await wait_until(is_listening)
        yield
    finally:
        process.terminate()
        await process.wait()


@asynccontextmanager
async def run_redis() -> AsyncIterator[str]:
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    async with run_listening_program(*command, port=port):
        yield f"redis://127.0.0.1:{port}"
