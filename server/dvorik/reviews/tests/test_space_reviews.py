from datetime import timedelta

import pytest
from django.utils import timezone

from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.common.pagination import CursorPagination
from dvorik.reviews.tests.factories import ReviewFactory
from dvorik.spaces.models import SpaceStatus
from dvorik.spaces.tests.factories import SpaceFactory


@pytest.fixture
def client():
    return create_api_client(UserFactory())


def get_review_ids(page):
    return [review["id"] for review in page["results"]]


def test_pages_list_reviews_newest_first(client, monkeypatch):
    monkeypatch.setattr(CursorPagination, "page_size", 1)
    newer = ReviewFactory()
    older = ReviewFactory(space=newer.space, created_at=timezone.now() - timedelta(days=1))
    path = f"/spaces/{newer.space_id}/reviews"

    first_page = client.get(path).json()
    second_page = client.get(path, {"cursor": first_page["nextCursor"]}).json()

    assert get_review_ids(first_page) == [str(newer.id)]
    assert get_review_ids(second_page) == [str(older.id)]


def test_list_omits_hidden_reviews(client):
    review = ReviewFactory(hidden=True)

    assert client.get(f"/spaces/{review.space_id}/reviews").json()["results"] == []


def test_list_has_a_constant_query_count(client, django_assert_num_queries):
    space = SpaceFactory()
    ReviewFactory.create_batch(3, space=space)

    with django_assert_num_queries(3):
        client.get(f"/spaces/{space.id}/reviews")


@pytest.mark.parametrize("resource", ["reviews", "rating-distribution"])
def test_paused_space_is_not_found_for_a_driver(client, resource):
    space = SpaceFactory(status=SpaceStatus.PAUSED)

    assert client.get(f"/spaces/{space.id}/{resource}").status_code == 404


def test_owner_reads_the_reviews_of_their_paused_space():
    review = ReviewFactory(space__status=SpaceStatus.PAUSED)

    response = create_api_client(review.space.owner).get(f"/spaces/{review.space_id}/reviews")

    assert get_review_ids(response.json()) == [str(review.id)]


def test_distribution_counts_visible_reviews_for_every_rating(client):
    space = SpaceFactory()
    ReviewFactory.create_batch(2, space=space, rating=5)
    ReviewFactory(space=space, rating=3)
    ReviewFactory(space=space, rating=1, hidden=True)

    ratings = client.get(f"/spaces/{space.id}/rating-distribution").json()["ratings"]

    counts = [(row["rating"], row["reviewCount"]) for row in ratings]
    assert counts == [(5, 2), (4, 0), (3, 1), (2, 0), (1, 0)]
