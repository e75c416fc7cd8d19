import pytest

from dvorik.accounts.tests.factories import UserFactory
from dvorik.chat.tests.factories import create_booking_thread, create_message
from dvorik.reports.models import Report, ReportStatus
from dvorik.reports.services import dismiss_reports, hide_reported_content
from dvorik.reports.tests.factories import report_target
from dvorik.reviews.tests.factories import ReviewFactory
from dvorik.spaces.errors import ReviewOutdatedError, SelfModerationError
from dvorik.spaces.models import SpaceStatus
from dvorik.spaces.tests.factories import SpaceFactory


def hide_content(report):
    hide_reported_content(moderator=UserFactory(), report=report, reason="Misleading")


def test_dismissal_closes_every_report_of_the_target():
    space = SpaceFactory()
    report_target(space)

    dismiss_reports(moderator=UserFactory(), report=report_target(space))

    assert Report.objects.filter(status=ReportStatus.DISMISSED).count() == 2


def test_second_decision_is_refused():
    report = report_target(SpaceFactory())
    dismiss_reports(moderator=UserFactory(), report=report)

    with pytest.raises(ReviewOutdatedError):
        hide_content(report)


@pytest.mark.parametrize("role", ["reporter", "reported_user"])
def test_party_of_a_report_cannot_decide_it(role):
    report = report_target(SpaceFactory())

    with pytest.raises(SelfModerationError):
        dismiss_reports(moderator=getattr(report, role), report=report)


def test_hidden_space_leaves_the_map():
    space = SpaceFactory()

    hide_content(report_target(space))

    space.refresh_from_db()
    assert space.status == SpaceStatus.REJECTED


def test_hidden_review_is_marked_hidden():
    review = ReviewFactory()

    hide_content(report_target(review))

    review.refresh_from_db()
    assert review.hidden


def test_hiding_a_thread_hides_only_the_reported_users_messages():
    thread = create_booking_thread()
    create_message(thread, text="Question")
    create_message(thread, sender=thread.owner, text="Insult")

    hide_content(report_target(thread, reporter=thread.user))

    assert [message.text for message in thread.messages.filter(hidden=True)] == ["Insult"]


def test_reports_of_one_thread_by_both_members_are_decided_separately():
    thread = create_booking_thread()
    owner_report = report_target(thread, reporter=thread.owner)

    dismiss_reports(moderator=UserFactory(), report=report_target(thread, reporter=thread.user))

    assert list(Report.objects.filter(status=ReportStatus.NEW)) == [owner_report]
