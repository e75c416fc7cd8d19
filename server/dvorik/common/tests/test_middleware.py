import pytest
from django.http import HttpResponse
from django.test import Client
from django.urls import include, path

from dvorik.accounts.tests.factories import UserFactory, create_api_client

# The page that reports a missing CSRF token links to the console.
urlpatterns = [path("page", lambda request: HttpResponse()), path("", include("config.urls"))]


@pytest.mark.parametrize("url", ["/config", "/map/sprites/light.json"])
def test_api_request_skips_page_middleware(client, url):
    response = client.get(url)

    assert response.status_code == 200
    assert not hasattr(response.wsgi_request, "session")


def test_api_response_keeps_security_headers(client):
    response = client.get("/config")

    assert response.headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize("url", ["/passes", "/me/spaces", "/owner/earnings", "/threads"])
def test_api_response_is_not_stored_in_an_http_cache(url):
    response = create_api_client(UserFactory()).get(url)

    assert (response.status_code, response["Cache-Control"]) == (200, "no-store")


@pytest.mark.urls(__name__)
def test_page_requires_csrf_token():
    response = Client(enforce_csrf_checks=True).post("/page")

    assert response.status_code == 403
