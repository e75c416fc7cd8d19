"""The addresses and directories of the harness. Every program listens on loopback only."""

import os
from pathlib import Path
from urllib.parse import urlsplit

HOST = "127.0.0.1"
FIRST_PORT = int(os.environ.get("HARNESS_FIRST_PORT", "9300"))
HTTPS_PORT, HTTP_PORT, PREVIEW_PORT, REDIS_PORT = range(FIRST_PORT, FIRST_PORT + 4)
API_PORTS = (FIRST_PORT + 4, FIRST_PORT + 5)
# SeaweedFS takes this port and the seven after it.
S3_PORT = FIRST_PORT + 6

PUBLIC_URL = f"https://localhost:{HTTPS_PORT}"
S3_URL = f"http://{HOST}:{S3_PORT}"

development_url = urlsplit(os.environ.get("DATABASE_URL", "postgresql:///dvorik"))
DATABASE_URL = (
    f"postgresql://{development_url.netloc}{development_url.path}_harness?{development_url.query}"
)

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
DEMO_DIRECTORY = SERVER_DIRECTORY / "data" / "demo"
LOG_DIRECTORY = SERVER_DIRECTORY / "data" / "harness-logs"
