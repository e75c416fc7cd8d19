"""Configures nginx, Redis and SeaweedFS to run from a temporary directory."""

import getpass
import json
import subprocess
from pathlib import Path

import boto3

from harness import locations
from harness.locations import HOST, LOG_DIRECTORY, S3_PORT
from harness.processes import Process

PUBLIC_BUCKET, PRIVATE_BUCKET = "public", "private"
S3_ACCESS_KEY, S3_SECRET_KEY, S3_REGION = "harness", "harness-secret", "us-east-1"


def create_certificate(directory: Path) -> Path:
    """Write a self-signed certificate for localhost and its key. Return the certificate's path."""
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost"
        " -addext subjectAltName=DNS:localhost -keyout privkey.pem -out fullchain.pem"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory / "fullchain.pem"


def configure_nginx(directory: Path) -> Process:
    """Use deploy/nginx.conf, with only its host name, addresses and paths replaced."""
    site = (locations.SERVER_DIRECTORY.parent / "deploy" / "nginx.conf").read_text()
    replacements = {
        "api.dvorik.example": "localhost",
        "listen 80": f"listen {HOST}:{locations.HTTP_PORT}",
        "listen 443": f"listen {HOST}:{locations.HTTPS_PORT}",
        "127.0.0.1:8001": f"{HOST}:{locations.API_PORTS[0]}",
        "127.0.0.1:8002": f"{HOST}:{locations.API_PORTS[1]}",
        "/etc/dvorik": str(directory),
        "/srv/dvorik": str(directory),
        "/var/log/nginx": str(LOG_DIRECTORY),
    }
    for example_text, text in replacements.items():
        if example_text not in site:
            raise ValueError(f"deploy/nginx.conf no longer contains {example_text!r}")
        site = site.replace(example_text, text)

    temporary_paths = "".join(
        f"{module}_temp_path {directory}/nginx-{module};\n"
        for module in ("client_body", "proxy", "fastcgi", "scgi", "uwsgi")
    )
    configuration_file = directory / "nginx.conf"
    configuration_file.write_text(
        f"daemon off; user {getpass.getuser()}; pid {directory}/nginx.pid; events {{}}\n"
        f"http {{ include /etc/nginx/mime.types; access_log off;\n{temporary_paths}{site}}}"
    )
    command = ["nginx", "-e", "stderr", "-c", str(configuration_file)]
    return Process("nginx", command, directory, port=locations.HTTPS_PORT)


def configure_redis(directory: Path) -> Process:
    """Without persistence, a restart loses every queued task."""
    command = ["redis-server", "--bind", HOST, "--port", str(locations.REDIS_PORT), "--save", ""]
    return Process("redis", command, directory, port=locations.REDIS_PORT)


def configure_seaweedfs(directory: Path) -> Process:
    credentials = {"accessKey": S3_ACCESS_KEY, "secretKey": S3_SECRET_KEY}
    identities = [
        {"name": "server", "credentials": [credentials], "actions": ["Admin"]},
        {"name": "anonymous", "actions": [f"Read:{PUBLIC_BUCKET}"]},
    ]
    (directory / "s3.json").write_text(json.dumps({"identities": identities}))
    (directory / "s3").mkdir()

    port_options = [
        f"-{service}.{option}"
        for service in ("s3", "master", "volume", "filer")
        for option in ("port", "port.grpc")
    ]
    command = [
        *("weed", "-logtostderr", "server", "-dir=s3", f"-ip={HOST}", f"-ip.bind={HOST}"),
        *("-master.telemetry=false", "-master.volumeSizeLimitMB=256", "-volume.max=100"),
        *("-s3", "-s3.config=s3.json", "-s3.port.iceberg=0"),
        *(f"{option}={S3_PORT + index}" for index, option in enumerate(port_options)),
    ]
    return Process("seaweedfs", command, directory, port=S3_PORT)


def create_buckets() -> None:
    client = boto3.client(
        "s3",
        endpoint_url=locations.S3_URL,
        region_name=S3_REGION,
        aws_access_key_id=S3_ACCESS_KEY,
        aws_secret_access_key=S3_SECRET_KEY,
    )
    for bucket in (PUBLIC_BUCKET, PRIVATE_BUCKET):
        client.create_bucket(Bucket=bucket)
