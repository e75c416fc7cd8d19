import re
import uuid

import pytest
from django.test import Client

from dvorik.accounts.models import UserStatus
from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.accounts.tokens import issue_deletion_token
from dvorik.staff.tests.factories import (
    ModeratorFactory,
    create_console_client,
    create_pending_space,
)
from dvorik.staff.urls import MODERATOR_ROUTES

PATHS = [
    "/staff/" + re.sub(r"<.+?>", str(uuid.UUID(int=1)), route) for route, *_ in MODERATOR_ROUTES
]
CLIENT_BUILDERS = {
    "anonymous": Client,
    "user": lambda: create_console_client(UserFactory()),
    "suspended": lambda: create_console_client(ModeratorFactory(status=UserStatus.SUSPENDED)),
    "deleted": lambda: create_console_client(ModeratorFactory(status=UserStatus.DELETED)),
    "bearer_token": lambda: create_api_client(ModeratorFactory()),
    "deletion_token": lambda: Client(
        headers={"Authorization": f"Bearer {issue_deletion_token(user=ModeratorFactory())}"}
    ),
}


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize("caller", CLIENT_BUILDERS)
def test_every_page_redirects_other_callers_to_sign_in(caller, method):
    client = CLIENT_BUILDERS[caller]()

    locations = {client.generic(method, path).url.partition("?")[0] for path in PATHS}

    assert locations == {"/staff/sign-in"}


def test_action_without_a_csrf_token_is_refused(moderator):
    client = Client(enforce_csrf_checks=True)
    client.force_login(moderator)
    path = f"/staff/spaces/{create_pending_space().id}"

    response = client.post(path, {"action": "approve_listing", "version": 1})

    assert response.status_code == 403
    assert "Nothing was saved" in response.text


def test_action_over_the_write_limit_is_refused_with_a_link_to_its_page(console, monkeypatch):
    monkeypatch.setattr("dvorik.common.write_limit.MAX_WRITES_PER_MINUTE", 0)
    path = f"/staff/spaces/{create_pending_space().id}"

    response = console.post(path, {"action": "approve_listing", "version": 1})

    assert response.status_code == 429
    assert f'href="{path}">Back to the page' in response.text


def test_action_of_another_page_is_refused(console):
    path = f"/staff/spaces/{create_pending_space().id}"

    assert console.post(path, {"action": "cancel_booking"}).status_code == 400


@pytest.mark.parametrize(
    "path",
    [
        "/staff/accounts/user/",
        "/staff/queues/unknown",
        f"/staff/spaces/{uuid.UUID(int=1)}",
        "/staff/queues/listings?page=0",
        "/staff/queues/listings?page=99999999999999999999",
        "/staff/audit-log?moderator=%00",
    ],
)
def test_unknown_address_shows_the_not_found_page(console, path):
    response = console.get(path)

    assert response.status_code == 404
    assert "Page not found" in response.text
