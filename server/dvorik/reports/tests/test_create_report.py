import pytest

from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.chat.tests.factories import create_booking_thread, create_message
from dvorik.reports.tests.factories import report_target
from dvorik.reviews.tests.factories import ReviewFactory
from dvorik.spaces.models import SpaceStatus
from dvorik.spaces.tests.factories import SpaceFactory


def post_report(target, *, reporter):
    body = {"targetType": target._meta.model_name, "targetId": target.id, "reason": "spam"}
    return create_api_client(reporter).post("/reports", body)


def test_report_of_a_review_is_accepted():
    assert post_report(ReviewFactory(), reporter=UserFactory()).json()["status"] == "new"


def test_second_report_of_the_same_target_is_refused():
    review = ReviewFactory()
    reporter = report_target(review).reporter

    assert post_report(review, reporter=reporter).json()["code"] == "already_reported"


def test_report_names_its_reporter():
    reporter = UserFactory()

    assert post_report(SpaceFactory(), reporter=reporter).json()["reporterId"] == str(reporter.id)


def test_report_past_the_daily_limit_is_refused(monkeypatch):
    monkeypatch.setattr("dvorik.reports.services.DAILY_REPORT_LIMIT", 1)
    reporter = report_target(SpaceFactory()).reporter

    assert post_report(SpaceFactory(), reporter=reporter).json()["code"] == "rate_limited"


def test_report_of_own_content_is_refused():
    space = SpaceFactory()

    assert post_report(space, reporter=space.owner).json()["code"] == "own_content_report"


@pytest.mark.parametrize(
    "create_target",
    [
        lambda: SpaceFactory(status=SpaceStatus.PENDING),
        lambda: ReviewFactory(hidden=True),
        lambda: create_message(create_booking_thread()),
        create_booking_thread,
    ],
    ids=["pending space", "hidden review", "message of others", "thread of others"],
)
def test_target_that_the_reporter_cannot_see_is_not_found(create_target):
    assert post_report(create_target(), reporter=UserFactory()).status_code == 404


def test_reported_review_stays_visible():
    review = ReviewFactory()
    reporter = report_target(review).reporter

    response = create_api_client(reporter).get(f"/spaces/{review.space_id}/reviews")

    assert len(response.json()["results"]) == 1


def test_snapshot_of_a_space_omits_the_access_instruction():
    report = report_target(SpaceFactory(access_info="Gate code 4816"))

    assert "Gate code" not in str(report.snapshot)


def test_snapshot_of_a_thread_holds_its_messages_in_order():
    thread = create_booking_thread()
    create_message(thread, text="First")
    create_message(thread, sender=thread.owner, text="Second")

    report = report_target(thread, reporter=thread.user)

    assert [message["text"] for message in report.snapshot["messages"]] == ["First", "Second"]
