import os
import shlex
import subprocess

from harness import locations


def test_end_to_end_tests_pass(topology, pytestconfig, capfd):
    topology.run_python("manage.py", "seed_demo", LOG_LEVEL="WARNING")
    command = ["npx", "playwright", "test", "--config=playwright.production.config.ts"]
    environment = {
        **os.environ,
        "E2E_API_PROTOCOL": "https",
        "E2E_API_PORT": str(locations.HTTPS_PORT),
        "E2E_PREVIEW_PORT": str(locations.PREVIEW_PORT),
        "NODE_EXTRA_CA_CERTS": str(topology.certificate_file),
    }

    with capfd.disabled():
        result = subprocess.run(
            [*command, *shlex.split(pytestconfig.getoption("playwright"))],
            cwd=locations.SERVER_DIRECTORY.parent,
            env=environment,
        )

    assert result.returncode == 0
