from datetime import timedelta

import pytest

from dvorik.accounts.models import Block
from dvorik.search.models import Favourite
from dvorik.spaces.models import SpaceStatus
from dvorik.spaces.tests.factories import SpaceFactory
from dvorik.workflows.services.deletion import delete_account


def add_favourite(api_client, space):
    return api_client.put(f"/me/favourites/{space.id}")


def list_favourite_ids(api_client):
    return [card["id"] for card in api_client.get("/me/favourites").json()["results"]]


@pytest.fixture
def space(api_client):
    space = SpaceFactory()
    add_favourite(api_client, space)
    return space


@pytest.fixture
def limit_of_one(monkeypatch):
    monkeypatch.setattr("dvorik.search.favourites.MAX_CARD_COUNT", 1)


def test_latest_favourite_is_listed_first(api_client, clock, space):
    clock.shift(timedelta(minutes=1))
    latest_space = SpaceFactory()

    add_favourite(api_client, latest_space)

    assert list_favourite_ids(api_client) == [str(latest_space.id), str(space.id)]


def test_adding_a_favourite_again_succeeds_at_the_limit(api_client, space, limit_of_one):
    assert add_favourite(api_client, space).status_code == 204


def test_removed_favourite_is_not_listed(api_client, space):
    api_client.delete(f"/me/favourites/{space.id}")

    assert list_favourite_ids(api_client) == []


def test_favourite_of_another_user_is_not_listed(api_client):
    space = SpaceFactory()
    Favourite.objects.create(user=space.owner, space=space)

    assert list_favourite_ids(api_client) == []


def test_block_hides_a_favourite(api_client, driver, space):
    Block.objects.create(blocker=space.owner, blocked=driver)

    assert list_favourite_ids(api_client) == []


def test_unpublished_space_cannot_be_added(api_client):
    assert add_favourite(api_client, SpaceFactory(status=SpaceStatus.PENDING)).status_code == 404


def test_favourite_past_the_limit_is_refused(api_client, space, limit_of_one):
    assert add_favourite(api_client, SpaceFactory()).json()["code"] == "favourite_limit_reached"


def test_paused_favourite_does_not_count_toward_the_limit(api_client, space, limit_of_one):
    space.status = SpaceStatus.PAUSED
    space.save()

    assert add_favourite(api_client, SpaceFactory()).status_code == 204


def test_account_deletion_erases_favourites(driver, space):
    delete_account(user_id=driver.id)

    assert not Favourite.objects.exists()


def test_list_query_count_is_constant(api_client, django_assert_num_queries):
    for space in SpaceFactory.create_batch(3):
        add_favourite(api_client, space)

    with django_assert_num_queries(2):
        api_client.get("/me/favourites")
