from unittest.mock import Mock

import pytest
from django.test import Client

from dvorik.public_pages import shared_space
from dvorik.spaces.tests.factories import SpaceFactory

BROWSER_HEADERS = {"Accept": "text/html,application/xhtml+xml,*/*;q=0.8"}


def test_browser_gets_a_page_for_an_unknown_path(client):
    response = client.get("/s/truncated-link", headers=BROWSER_HEADERS)

    assert response.status_code == 404
    assert "<h1>Page not found</h1>" in response.text


@pytest.mark.parametrize("accept", ["*/*", "application/json, text/plain, */*"])
def test_other_client_gets_json_for_an_unknown_path(client, accept):
    assert client.get("/unknown", headers={"Accept": accept}).json()["code"] == "not_found"


def test_browser_gets_a_page_for_an_unhandled_error(monkeypatch):
    monkeypatch.setattr(shared_space, "list_public_facts", Mock(side_effect=RuntimeError))
    client = Client(raise_request_exception=False)

    response = client.get(f"/s/{SpaceFactory().id}", headers=BROWSER_HEADERS)

    assert response.status_code == 500
    assert "<h1>Something went wrong</h1>" in response.text
