"""Runs a PostgreSQL cluster that a deployment test can crash."""

import os
import shutil
import subprocess
import tempfile
from contextlib import contextmanager
from pathlib import Path

from dev.processes import find_free_port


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
