"""Processes that a test starts, kills and restarts, each on a free loopback port."""

import os
import pwd
import shutil
import signal
import subprocess
from contextlib import contextmanager, suppress
from pathlib import Path

import psycopg
import pytest

from config.settings.environment import SERVER_DIRECTORY
from tests.helpers.local_servers import find_free_port, is_listening, wait_until

START_TIMEOUT_SECONDS = 180
EXIT_TIMEOUT_SECONDS = 60


class ManagedProcess:
    """Runs in a process group of its own, so that a signal reaches its children too."""

    stop_signal = signal.SIGKILL

    def __init__(self, command, log_path, port=None, **options):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.port = port
        self.options = {"cwd": SERVER_DIRECTORY} | options
        self.process = None

    @property
    def is_running(self):
        return self.process is not None and self.process.poll() is None

    def is_ready(self):
        return self.port is None or is_listening(self.port)

    def launch(self):
        """Starts the process, unless it was started and not killed."""
        assert self.process is None or self.is_running, f"{self.log_path.stem} exited by itself"
        if self.process is None:
            with self.log_path.open("a") as log:
                self.process = subprocess.Popen(
                    self.command, stdout=log, stderr=log, start_new_session=True, **self.options
                )

    def start(self):
        self.launch()
        wait_until(lambda: not self.is_running or self.is_ready(), START_TIMEOUT_SECONDS)
        assert self.is_running, self.read_log()

    def kill(self):
        if self.process is not None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, self.stop_signal)
            self.process.wait()
            self.process = None

    def request_shutdown(self):
        """Sends SIGTERM, and returns once the port is closed."""
        self.process.terminate()
        wait_until(lambda: not is_listening(self.port))

    def wait_for_exit(self):
        """Returns the exit status."""
        try:
            return self.process.wait(EXIT_TIMEOUT_SECONDS)
        finally:
            self.kill()

    @contextmanager
    def suspend(self):
        """Its connections stay open and get no answer, as in a network partition."""
        os.killpg(self.process.pid, signal.SIGSTOP)
        try:
            yield
        finally:
            os.killpg(self.process.pid, signal.SIGCONT)

    def read_log(self):
        return self.log_path.read_text()


class RedisServer(ManagedProcess):
    """Saves nothing, so a restart loses every key."""

    def __init__(self, directory):
        if shutil.which("redis-server") is None:
            pytest.skip("redis-server is not on PATH")
        port = find_free_port()
        command = ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""]
        super().__init__(command, directory / "redis.log", port, cwd=directory)
        self.url = f"redis://127.0.0.1:{port}"


class PostgresServer(ManagedProcess):
    # An immediate shutdown: like a crash, it aborts every connection and needs recovery.
    stop_signal = signal.SIGQUIT

    def __init__(self, data_directory, log_path):
        program_directory, port = _find_postgres_directory(), find_free_port()
        options = {"cwd": data_directory}
        if os.geteuid() == 0:
            # PostgreSQL refuses to run as root.
            account = pwd.getpwnam("nobody")
            os.chown(data_directory, account.pw_uid, account.pw_gid)
            options |= {"user": account.pw_uid, "group": account.pw_gid, "extra_groups": []}
        initdb_options = ["--username=pendlo", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        subprocess.run(
            [program_directory / "initdb", *initdb_options, "--no-locale", data_directory],
            stdout=subprocess.DEVNULL,
            check=True,
            **options,
        )
        # -F: without fsync, a commit still survives the death of every process.
        command = [program_directory / "postgres", "-D", data_directory, "-F"]
        command += ["-h", "127.0.0.1", "-p", port, "-k", ""]
        super().__init__(command, log_path, port, **options)
        self.url = f"postgresql://pendlo@127.0.0.1:{port}/postgres"

    def is_ready(self):
        try:
            psycopg.connect(self.url).close()
        except psycopg.OperationalError:
            return False
        return True

    def run_query(self, statement, *parameters):
        """Returns the first column of each row."""
        with psycopg.connect(self.url) as connection:
            cursor = connection.execute(statement, parameters or None)
            return [row[0] for row in cursor] if cursor.description else []

    @contextmanager
    def block_writes(self, table_name):
        """Yields a function that returns once a transaction is blocked on the table."""
        query = "SELECT pid FROM pg_locks WHERE NOT granted AND relation = %s::regclass"
        connection = psycopg.connect(self.url)
        try:
            connection.execute(f"LOCK TABLE {table_name} IN SHARE MODE")
            yield lambda: wait_until(lambda: self.run_query(query, table_name))
        finally:
            connection.close()


def _find_postgres_directory():
    # Debian keeps the server's programs off PATH.
    directories = []
    if shutil.which("pg_config"):
        directories.append(subprocess.getoutput("pg_config --bindir"))
    initdb_path = shutil.which("initdb", path=os.pathsep.join([*directories, os.environ["PATH"]]))
    if initdb_path is None:
        pytest.skip("initdb is neither on PATH nor in the directory of `pg_config --bindir`")
    return Path(initdb_path).resolve().parent
