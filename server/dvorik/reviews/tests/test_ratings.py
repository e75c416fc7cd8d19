from functools import partial

import pytest

from dvorik.accounts.tests.factories import UserFactory
from dvorik.common.tests.concurrency import run_concurrently
from dvorik.reviews.services import create_review, hide_review
from dvorik.reviews.tests.factories import CompletedBookingFactory
from dvorik.spaces.tests.factories import SpaceFactory


def review_booking(booking, rating):
    return create_review(author=booking.driver, booking_id=booking.id, rating=rating)


def review_space(space, *ratings):
    return [review_booking(CompletedBookingFactory(space=space), rating) for rating in ratings]


def get_rating(space_or_owner):
    space_or_owner.refresh_from_db()
    return space_or_owner.rating_avg, space_or_owner.rating_count


def test_space_rating_is_the_mean_of_its_reviews():
    space = SpaceFactory()
    review_space(SpaceFactory(owner=space.owner), 1)

    review_space(space, 5, 4)

    assert get_rating(space) == (4.5, 2)


def test_owner_rating_is_the_mean_of_the_reviews_of_all_their_spaces():
    owner = UserFactory()

    review_space(SpaceFactory(owner=owner), 5, 5)
    review_space(SpaceFactory(owner=owner), 2)

    assert get_rating(owner) == (4, 3)


def test_hidden_review_does_not_count():
    space = SpaceFactory()
    review, _ = review_space(space, 1, 5)

    hide_review(review=review)

    assert get_rating(space) == get_rating(space.owner) == (5, 1)


def test_hiding_the_only_review_resets_the_rating():
    space = SpaceFactory()
    [review] = review_space(space, 3)

    hide_review(review=review)

    assert get_rating(space) == get_rating(space.owner) == (0, 0)


@pytest.mark.django_db(transaction=True)
def test_concurrent_reviews_of_an_owners_spaces_all_count():
    owner = UserFactory()
    bookings = CompletedBookingFactory.create_batch(5, space__owner=owner)

    run_concurrently(
        *(partial(review_booking, booking, rating) for rating, booking in enumerate(bookings, 1))
    )

    assert get_rating(owner) == (3, 5)
