import pytest

from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.factories import BookingFactory
from dvorik.common.tests.concurrency import run_concurrently
from dvorik.notifications.models import Notification
from dvorik.reviews.errors import AlreadyReviewedError
from dvorik.reviews.models import Review
from dvorik.reviews.services import create_review
from dvorik.reviews.tests.factories import CompletedBookingFactory, ReviewFactory


def post_review(booking, *, user=None, **body):
    client = create_api_client(user or booking.driver)
    return client.post(f"/bookings/{booking.id}/review", {"rating": 4, **body}, format="json")


def fetch_review(booking, *, user=None):
    return create_api_client(user or booking.driver).get(f"/bookings/{booking.id}/review")


def test_driver_reviews_a_completed_booking():
    booking = CompletedBookingFactory()

    response = post_review(booking, text="  Easy to find. ")

    assert response.status_code == 201
    assert (response.json()["rating"], response.json()["text"]) == (4, "Easy to find.")


def test_review_names_its_booking():
    booking = CompletedBookingFactory()

    assert post_review(booking).json()["bookingId"] == str(booking.id)


def test_ended_booking_is_reviewable_before_the_worker_completes_it():
    booking = CompletedBookingFactory(status=BookingStatus.ACTIVE)

    assert post_review(booking).status_code == 201


@pytest.mark.parametrize("status", sorted(set(BookingStatus) - {BookingStatus.COMPLETED}))
def test_booking_that_is_not_completed_is_refused(status):
    response = post_review(BookingFactory(status=status))

    assert (response.status_code, response.json()["code"]) == (409, "booking_not_completed")


def test_owner_cannot_review_a_booking_of_their_space():
    booking = CompletedBookingFactory()

    assert post_review(booking, user=booking.owner).status_code == 404


def test_second_review_is_refused():
    response = post_review(ReviewFactory().booking)

    assert (response.status_code, response.json()["code"]) == (409, "already_reviewed")


@pytest.mark.django_db(transaction=True)
def test_concurrent_reviews_of_one_booking_create_one():
    booking = CompletedBookingFactory()

    def review_booking():
        return create_review(author=booking.driver, booking_id=booking.id, rating=5)

    results = run_concurrently(review_booking, review_booking)

    assert {type(result) for result in results} == {Review, AlreadyReviewedError}


@pytest.mark.parametrize(
    "body", [{"rating": 0}, {"rating": 6}, {"rating": 4.5}, {"text": "a" * 1001}, {"text": "a\0"}]
)
def test_invalid_input_is_refused(body):
    response = post_review(CompletedBookingFactory(), **body)

    assert (response.status_code, response.json()["code"]) == (400, "validation_failed")


def test_owner_is_notified_in_their_language():
    booking = CompletedBookingFactory(space__owner__language="ru")

    post_review(booking)

    assert Notification.objects.get(user=booking.owner).title == "Новый отзыв: 4 из 5"


def test_booking_without_a_review_returns_null():
    assert fetch_review(CompletedBookingFactory()).json() == {"review": None}


def test_author_sees_that_their_review_is_hidden():
    review = ReviewFactory(hidden=True)

    assert fetch_review(review.booking).json()["review"]["hidden"] is True


def test_booking_review_is_not_found_for_another_user():
    assert fetch_review(ReviewFactory().booking, user=UserFactory()).status_code == 404
