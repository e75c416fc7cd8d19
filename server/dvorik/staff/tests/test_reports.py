import pytest

from dvorik.accounts.models import UserStatus
from dvorik.accounts.tests.factories import UserFactory
from dvorik.chat.tests.factories import (
    create_booking_thread,
    create_message,
    create_staff_message,
    create_support_thread,
)
from dvorik.reports.models import Report, ReportStatus
from dvorik.reports.services import scrub_reports
from dvorik.reports.tests.factories import report_target
from dvorik.reviews.tests.factories import ReviewFactory
from dvorik.spaces.models import Space, SpaceStatus
from dvorik.spaces.tests.factories import SpaceFactory
from dvorik.staff.models import AuditEntry


def post_decision(console, report, action):
    return console.post(f"/staff/reports/{report.id}", {"action": action})


def get_group_sizes(console):
    reports = console.get("/staff/queues/reports").context["page"].items
    return [report.report_count for report in reports]


def test_reports_of_one_target_at_the_same_instant_are_one_row(clock, console):
    space = SpaceFactory()
    for _ in range(3):
        report_target(space)

    assert get_group_sizes(console) == [3]


def test_members_who_report_each_other_are_two_rows(console):
    thread = create_booking_thread()
    report_target(thread, reporter=thread.user)
    report_target(thread, reporter=thread.owner)

    assert get_group_sizes(console) == [1, 1]


def test_group_that_the_moderator_reported_is_left_out(console, moderator):
    space = SpaceFactory()
    report_target(space)
    report_target(space, reporter=moderator)

    assert get_group_sizes(console) == []


def test_review_of_the_moderators_own_space_is_left_out(console, moderator):
    report_target(ReviewFactory(space__owner=moderator))

    assert get_group_sizes(console) == []


def test_moderator_cannot_hide_a_review_of_their_own_space(console, moderator):
    review = ReviewFactory(space__owner=moderator)

    post_decision(console, report_target(review), "hide_content")

    review.refresh_from_db()
    assert not review.hidden


def test_report_about_the_moderator_is_not_found(console, moderator):
    report = report_target(SpaceFactory(owner=moderator))

    assert console.get(f"/staff/reports/{report.id}").status_code == 404


def test_report_about_support_is_listed_and_shown(console):
    thread = create_support_thread()
    report = report_target(create_staff_message(thread, text="Rude reply"), reporter=thread.user)

    assert get_group_sizes(console) == [1]
    assert "Rude reply" in console.get(f"/staff/reports/{report.id}").text


def test_page_shows_the_snapshot_after_the_target_was_edited(console):
    report = report_target(SpaceFactory(title="Reported title"))
    Space.objects.update(title="Edited title")

    assert "Reported title" in console.get(f"/staff/reports/{report.id}").text


def test_page_says_that_a_scrubbed_snapshot_was_erased(console):
    report = report_target(SpaceFactory())
    scrub_reports(user=report.reporter)

    assert "Erased with the account" in console.get(f"/staff/reports/{report.id}").text


def test_dismissal_closes_the_whole_group(console):
    space = SpaceFactory()
    first_report, _second_report = report_target(space), report_target(space)

    post_decision(console, first_report, "dismiss_reports")

    assert set(Report.objects.values_list("status", flat=True)) == {ReportStatus.DISMISSED}


def test_hiding_hides_a_review(console):
    review = ReviewFactory()

    post_decision(console, report_target(review), "hide_content")

    review.refresh_from_db()
    assert review.hidden


def test_space_that_is_hidden_without_a_reason_gets_one_in_the_owners_language(console):
    space = SpaceFactory(owner=UserFactory(language="ru"))

    post_decision(console, report_target(space), "hide_content")

    space.refresh_from_db()
    assert space.status == SpaceStatus.REJECTED
    assert space.reject_reason == "Жалоба на это объявление подтвердилась."


def test_second_decision_is_refused_and_not_audited(console):
    report = report_target(SpaceFactory())
    post_decision(console, report, "dismiss_reports")

    response = post_decision(console, report, "hide_content")

    assert "decided or edited after you opened it" in response.text
    assert AuditEntry.objects.count() == 1


def test_suspension_from_a_report_suspends_the_author(console):
    thread = create_booking_thread()
    report = report_target(create_message(thread), reporter=thread.owner)

    post_decision(console, report, "suspend_user")

    thread.user.refresh_from_db()
    assert thread.user.status == UserStatus.SUSPENDED


@pytest.mark.parametrize(
    ("status", "action", "expected_status"),
    [
        (UserStatus.ACTIVE, "suspend_user", UserStatus.SUSPENDED),
        (UserStatus.SUSPENDED, "lift_suspension", UserStatus.ACTIVE),
        (UserStatus.DELETED, "lift_suspension", UserStatus.DELETED),
    ],
)
def test_user_page_suspends_and_lifts_a_suspension(console, status, action, expected_status):
    user = UserFactory(status=status)

    console.post(f"/staff/users/{user.id}", {"action": action})

    user.refresh_from_db()
    assert user.status == expected_status
