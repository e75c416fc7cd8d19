import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path

from harness.locations import HOST, LOG_DIRECTORY

TIMEOUT_SECONDS = 180


def wait_until(condition: Callable[[], object], *, description: str) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {TIMEOUT_SECONDS} s until {description}")
        time.sleep(0.2)


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


@dataclass
class Process:
    """A program in its own process group, which appends its output to `log_file`."""

    name: str
    command: Sequence[str]
    directory: Path
    port: int | None = None
    environment: Mapping[str, str] | None = None
    child: subprocess.Popen[bytes] = field(init=False)

    @property
    def log_file(self) -> Path:
        return LOG_DIRECTORY / f"{self.name}.log"

    def start(self) -> None:
        if self.port and is_port_open(self.port):
            raise RuntimeError(f"port={self.port} of {self.name} is in use; set HARNESS_FIRST_PORT")
        with self.log_file.open("ab") as output:
            self.child = subprocess.Popen(
                self.command,
                cwd=self.directory,
                env=self.environment,
                stdout=output,
                stderr=output,
                process_group=0,
            )

    def is_ready(self) -> bool:
        if self.child.poll() is not None:
            raise RuntimeError(f"{self.name} exited; see {self.log_file}")
        return self.port is None or is_port_open(self.port)

    def wait_until_ready(self) -> None:
        wait_until(self.is_ready, description=f"{self.name} listens")

    def terminate(self) -> None:
        self.child.terminate()
        self.child.wait(TIMEOUT_SECONDS)

    def kill(self) -> None:
        if self.child.poll() is None:
            with suppress(ProcessLookupError):
                os.killpg(self.child.pid, signal.SIGKILL)
        self.child.wait()
        # A child of the program can hold the port for a moment longer.
        wait_until(
            lambda: not (self.port and is_port_open(self.port)), description=f"{self.name} exits"
        )
