import pytest

from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.spaces.models import SpaceStatus
from dvorik.spaces.tests.factories import SpaceFactory, create_complete_space, create_revision
from dvorik.workflows.tests.listing_requests import build_listing_body


@pytest.fixture
def owner():
    return UserFactory()


@pytest.fixture
def client(owner):
    return create_api_client(owner)


def test_list_has_the_owners_remaining_spaces(client, owner):
    space = SpaceFactory(owner=owner)
    SpaceFactory(owner=owner, status=SpaceStatus.REMOVED)
    SpaceFactory()

    results = client.get("/me/spaces").json()["results"]

    assert [result["id"] for result in results] == [str(space.id)]


def test_list_query_count_is_constant(client, owner, django_assert_num_queries):
    for _ in range(3):
        create_revision(create_complete_space(owner=owner))

    with django_assert_num_queries(2):
        client.get("/me/spaces")


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("get", ""),
        ("put", ""),
        ("delete", ""),
        ("post", "/pause"),
        ("post", "/resume"),
    ],
)
def test_another_owners_space_is_not_found(client, owner, method, suffix):
    path = f"/me/spaces/{SpaceFactory().id}{suffix}"

    response = getattr(client, method)(path, build_listing_body(owner))

    assert response.status_code == 404


def test_price_edit_is_pending_for_the_owner(client, owner):
    space = create_complete_space(owner=owner)

    body = build_listing_body(owner, pricePerHour=150_00)
    revision = client.put(f"/me/spaces/{space.id}", body).json()["revision"]

    assert (revision["status"], revision["pricePerHour"]) == ("pending", 150_00)


def test_price_edit_is_invisible_to_drivers(client, owner):
    space = create_complete_space(owner=owner)

    client.put(f"/me/spaces/{space.id}", build_listing_body(owner, pricePerHour=150_00))

    driver_view = create_api_client(UserFactory()).get(f"/spaces/{space.id}").json()
    assert driver_view["pricePerHour"] == 100_00


def test_attribute_edit_reaches_drivers_at_once(client, owner):
    space = create_complete_space(owner=owner)

    client.put(f"/me/spaces/{space.id}", build_listing_body(owner, type="garage"))

    assert create_api_client(UserFactory()).get(f"/spaces/{space.id}").json()["type"] == "garage"


def test_edit_resubmits_a_rejected_space(client, owner):
    space = SpaceFactory(owner=owner, status=SpaceStatus.REJECTED, reject_reason="Blurred")

    body = client.put(f"/me/spaces/{space.id}", build_listing_body(owner)).json()

    assert (body["status"], body["rejectReason"]) == ("pending", "")


@pytest.mark.parametrize(
    ("status", "action", "expected_status"),
    [
        ("approved", "pause", "paused"),
        ("paused", "pause", "paused"),
        ("paused", "resume", "approved"),
    ],
)
def test_published_space_is_paused_and_resumed(client, owner, status, action, expected_status):
    space = SpaceFactory(owner=owner, status=status)

    assert client.post(f"/me/spaces/{space.id}/{action}").json()["status"] == expected_status


@pytest.mark.parametrize("status", [SpaceStatus.PENDING, SpaceStatus.REJECTED])
@pytest.mark.parametrize("action", ["pause", "resume"])
def test_unpublished_space_cannot_skip_moderation(client, owner, status, action):
    space = SpaceFactory(owner=owner, status=status)

    assert client.post(f"/me/spaces/{space.id}/{action}").json()["code"] == "space_not_published"
