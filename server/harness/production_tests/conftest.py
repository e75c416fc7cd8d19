from io import BytesIO

import pytest
import requests
from PIL import Image

from harness.locations import PUBLIC_URL
from harness.topology import run_topology


def pytest_addoption(parser):
    parser.addoption("--playwright", default="", help="arguments for `playwright test`")


@pytest.fixture(scope="session")
def topology():
    with run_topology() as topology:
        topology.run_python("manage.py", "collectstatic", "--no-input", "--verbosity=0")
        yield topology


@pytest.fixture
def call_api(topology):
    """Return a function that sends a request through nginx, as `account` when given."""

    def send_request(method, path, *, account=None, **options):
        if account:
            options["headers"] = {"Authorization": f"Bearer {account['token']}"}
        url = PUBLIC_URL + path.removeprefix(PUBLIC_URL)
        return requests.request(
            method, url, verify=topology.certificate_file, timeout=60, **options
        )

    return send_request


@pytest.fixture
def account(call_api):
    return call_api("POST", "/dev/users").json()


@pytest.fixture
def upload_image(call_api, account):
    def post_media(purpose):
        image = BytesIO()
        Image.new("RGB", (64, 48), "red").save(image, "JPEG")
        form = {"files": {"file": image.getvalue()}, "data": {"purpose": purpose}}
        response = call_api("POST", "/media", account=account, **form)
        response.raise_for_status()
        return response.json()

    return post_media
