"""Runs the production processes on this host, from a copy of the server without dev/."""

import os
import secrets
import shutil
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg

from harness import locations, programs
from harness.locations import DATABASE_URL, DEMO_DIRECTORY, HOST, LOG_DIRECTORY, SERVER_DIRECTORY
from harness.processes import Process

REQUIRED_PROGRAMS = ("nginx", "openssl", "redis-server", "weed")
PROVIDER_CLASSES = {
    "SMS_SENDER": "harness.providers.UnreliableSmsSender",
    "PUSH_GATEWAY": "harness.providers.UnreliablePushGateway",
    "PAYMENT_PROVIDER": "harness.providers.UnreliablePaymentProvider",
}

# boto3 has explicit credentials here, and must not ask a cloud's metadata service for anything.
os.environ["AWS_EC2_METADATA_DISABLED"] = "true"


def build_environment(directory: Path) -> dict[str, str]:
    return {
        **os.environ,
        **PROVIDER_CLASSES,
        "DJANGO_SETTINGS_MODULE": "harness.settings",
        "PYTHONPATH": str(directory / "plugins"),
        "SECRET_KEY": secrets.token_urlsafe(50),
        "PUBLIC_URL": locations.PUBLIC_URL,
        "ALLOWED_HOSTS": f"localhost,{HOST}",
        "SOCKET_ALLOWED_ORIGINS": f"http://localhost:{locations.PREVIEW_PORT}",
        "DATABASE_URL": DATABASE_URL,
        "CELERY_BROKER_URL": f"redis://{HOST}:{locations.REDIS_PORT}",
        "OPERATOR_NAME": "Dvorik Demo",
        "OPERATOR_CONTACT": "support@dvorik.example",
        "STAFF_EMAILS": "staff@dvorik.example",
        "DEFAULT_FROM_EMAIL": "server@dvorik.example",
        "EMAIL_BACKEND": "django.core.mail.backends.dummy.EmailBackend",
        "DATA_DIRECTORY": str(directory / "data"),
        "DEMO_DIRECTORY": str(DEMO_DIRECTORY),
        "MAP_TILES_FILE": str(DEMO_DIRECTORY / "astana.mbtiles"),
        "S3_ENDPOINT_URL": locations.S3_URL,
        "S3_PUBLIC_URL": f"{locations.S3_URL}/{programs.PUBLIC_BUCKET}",
        "S3_PUBLIC_BUCKET": programs.PUBLIC_BUCKET,
        "S3_PRIVATE_BUCKET": programs.PRIVATE_BUCKET,
        "AWS_ACCESS_KEY_ID": programs.S3_ACCESS_KEY,
        "AWS_SECRET_ACCESS_KEY": programs.S3_SECRET_KEY,
        "AWS_DEFAULT_REGION": programs.S3_REGION,
        "TIMEOUT_PROBABILITY_FILE": str(directory / "timeout-probability"),
    }


class Topology:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.release_directory = directory / "release"
        self.environment = build_environment(directory)
        self.certificate_file = programs.create_certificate(directory)
        self.nginx = programs.configure_nginx(directory)
        self.redis = programs.configure_redis(directory)
        self.seaweedfs = programs.configure_seaweedfs(directory)
        self.api_servers = [self.configure_api_server(port) for port in locations.API_PORTS]
        self.workers = [
            self.configure_celery(name, f"worker --concurrency 2 --hostname {name}")
            for name in ("worker-1", "worker-2")
        ]
        self.beat = self.configure_celery("beat", "beat")
        self.server_processes = [*self.api_servers, *self.workers, self.beat]

    def configure_api_server(self, port: int) -> Process:
        options = (
            f"--host {HOST} --port {port} --no-access-log --ws-max-size 65536"
            " --timeout-graceful-shutdown 30"
        )
        command = [sys.executable, "-m", "uvicorn", "config.asgi:application", *options.split()]
        return Process(f"api-{port}", command, self.release_directory, port, self.environment)

    def configure_celery(self, name: str, arguments: str) -> Process:
        command = [sys.executable, "-m", "celery", "--quiet", "--app", "config", *arguments.split()]
        environment = {**self.environment, "DATABASE_POOL_SIZE": "0"}
        return Process(name, command, self.release_directory, environment=environment)

    def copy_release(self) -> None:
        """Copy what ships. The fakes stay outside the copy, as an operator's providers do."""
        for name in ("config", "dvorik"):
            shutil.copytree(
                SERVER_DIRECTORY / name,
                self.release_directory / name,
                ignore=shutil.ignore_patterns("tests"),
            )
        shutil.copy(SERVER_DIRECTORY / "manage.py", self.release_directory)
        (self.directory / "plugins").mkdir()
        for name in ("dev", "harness"):
            (self.directory / "plugins" / name).symlink_to(SERVER_DIRECTORY / name)

    def run_python(self, *arguments: str, **variables: str) -> None:
        subprocess.run(
            [sys.executable, *arguments],
            cwd=self.release_directory,
            env=self.environment | variables,
            check=True,
        )

    def set_timeout_probability(self, probability: float) -> None:
        Path(self.environment["TIMEOUT_PROBABILITY_FILE"]).write_text(str(probability))

    def drop_database_connections(self) -> None:
        """Terminate every connection to the harness's own database."""
        with psycopg.connect(DATABASE_URL) as connection:
            connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND pid <> pg_backend_pid()"
                " AND backend_type = 'client backend'"
            )


def start_processes(processes: list[Process], *, cleanup: ExitStack) -> None:
    for process in processes:
        process.start()
        cleanup.callback(process.kill)
    for process in processes:
        process.wait_until_ready()


@contextmanager
def run_topology() -> Iterator[Topology]:
    """Start every process on an empty database. Only the logs remain afterwards."""
    if missing_programs := [name for name in REQUIRED_PROGRAMS if not shutil.which(name)]:
        raise RuntimeError(f"The harness needs {', '.join(missing_programs)} on PATH")
    shutil.rmtree(LOG_DIRECTORY, ignore_errors=True)
    LOG_DIRECTORY.mkdir(parents=True)
    # The programs are in their own process groups, so only the cleanup below ends them.
    signal.signal(signal.SIGTERM, signal.default_int_handler)

    with ExitStack() as cleanup:
        topology = Topology(Path(cleanup.enter_context(TemporaryDirectory(prefix="dvorik-"))))
        topology.copy_release()
        topology.set_timeout_probability(0)
        start_processes([topology.seaweedfs, topology.redis, topology.nginx], cleanup=cleanup)
        programs.create_buckets()

        topology.run_python("-m", "dev.database", "drop")
        topology.run_python("-m", "dev.database", "create")
        cleanup.callback(topology.run_python, "-m", "dev.database", "drop")
        topology.run_python("manage.py", "migrate", "--verbosity=0")
        start_processes(topology.server_processes, cleanup=cleanup)
        yield topology
