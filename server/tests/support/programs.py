"""Runs the system programs that the deployment tests need, each on its own loopback port."""

import asyncio
import os
import shutil
import subprocess
import tempfile
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path

from dev.processes import find_free_port


async def wait_until(get_value, *, timeout_seconds=30):
    """Return the first truthy result of the coroutine function `get_value`."""
    async with asyncio.timeout(timeout_seconds):
        while not (value := await get_value()):  # noqa: ASYNC110 (another process changes the value)
            await asyncio.sleep(0.1)
    return value


@asynccontextmanager
async def run_listening_program(*command, port):
    async def is_listening():
        try:
            _, writer = await asyncio.open_connection("127.0.0.1", port)
        except OSError:
            return False
        writer.close()
        return True

    process = await asyncio.create_subprocess_exec(*command, stdout=subprocess.DEVNULL)
    try:
        await wait_until(is_listening)
        yield
    finally:
        process.terminate()
        await process.wait()


@asynccontextmanager
async def run_redis():
    port = find_free_port()
    async with run_listening_program(
        "redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", "", port=port
    ):
        yield f"redis://127.0.0.1:{port}"


class PostgresCluster:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.database_url = f"postgresql://postgres@127.0.0.1:{self.port}/postgres"
        self.user = "postgres" if os.geteuid() == 0 else None  # PostgreSQL refuses to run as root.

    def run_program(self, name, *arguments):
        bin_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        command = [Path(bin_directory) / name, "-D", self.directory, *arguments]
        subprocess.run(command, check=True, user=self.user, cwd=self.directory, stdout=subprocess.DEVNULL)

    def start(self):
        self.run_program("pg_ctl", "start", "-l", "log", "-o", f"-h 127.0.0.1 -p {self.port} -k ''")

    def crash(self):
        self.run_program("pg_ctl", "stop", "--mode=immediate")


@contextmanager
def run_postgres_cluster():
    with tempfile.TemporaryDirectory() as directory:
        cluster = PostgresCluster(directory)
        if cluster.user:
            shutil.chown(directory, cluster.user)
        cluster.run_program("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync")
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.crash()
