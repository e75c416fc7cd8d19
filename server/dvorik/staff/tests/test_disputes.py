import pytest

from dvorik.bookings.tests.factories import BookingFactory
from dvorik.chat.models import Thread
from dvorik.chat.tests.factories import create_attachment, create_message
from dvorik.common.tests.concurrency import run_concurrently
from dvorik.disputes.models import DisputeReason, DisputeStatus
from dvorik.disputes.tests.factories import create_dispute
from dvorik.payments.models import Refund
from dvorik.staff.forms.amounts import parse_kopecks
from dvorik.staff.models import AuditEntry
from dvorik.staff.tests.factories import create_console_client

TOTAL = 1_500_00


@pytest.fixture
def dispute():
    return create_dispute(booking=BookingFactory(total=TOTAL))


def post_decision(console, dispute, **fields):
    defaults = {"action": "resolve_dispute", "resolution": "Agreed", "refundable_amount": TOTAL}
    response = console.post(f"/staff/disputes/{dispute.id}", defaults | fields)
    dispute.refresh_from_db()
    return response


@pytest.mark.parametrize(
    ("text", "expected_kopecks"),
    [
        ("19,99", 1999),
        ("19.99", 1999),
        ("19,9", 1990),
        ("1 200", 1_200_00),
        ("1\xa0200,50\xa0₽", 1_200_50),
        ("1,200.50", 1_200_50),
        ("300 руб.", 300_00),
        *((text, None) for text in ["", "-5", "1e3", "NaN", "1.234", "0,500", "1,2,3", "9" * 13]),
    ],
)
def test_amount_is_parsed_as_people_type_it(text, expected_kopecks):
    assert parse_kopecks(text) == expected_kopecks


@pytest.mark.parametrize(
    ("refund", "expected_amounts"), [("none", []), ("partial", [1_200_50]), ("full", [TOTAL])]
)
def test_resolution_refunds_the_chosen_amount(console, dispute, refund, expected_amounts):
    post_decision(console, dispute, refund=refund, amount="1 200,50")

    assert dispute.status == DisputeStatus.RESOLVED
    assert list(Refund.objects.values_list("amount", flat=True)) == expected_amounts


@pytest.mark.parametrize(
    ("amount", "expected_text"),
    [("0", "Enter an amount"), ("half", "Enter an amount"), ("1500,01", "At most 1,500\xa0₽")],
)
def test_invalid_partial_amount_names_the_cause(console, dispute, amount, expected_text):
    response = post_decision(console, dispute, refund="partial", amount=amount)

    assert expected_text in response.text
    assert dispute.status == DisputeStatus.OPEN


def test_full_refund_above_what_remains_of_the_payment_is_refused(console, dispute):
    response = post_decision(console, dispute, refund="full", refundable_amount=TOTAL + 1)

    assert "The refund amount has changed." in response.text
    assert dispute.status == DisputeStatus.OPEN


def test_rejection_stores_the_explanation(console, dispute):
    post_decision(console, dispute, action="reject_dispute", resolution="No evidence")

    assert (dispute.status, dispute.resolution) == (DisputeStatus.REJECTED, "No evidence")


@pytest.mark.django_db(transaction=True)
def test_two_moderators_resolving_at_once_refund_once(dispute):
    first_console, second_console = create_console_client(), create_console_client()

    run_concurrently(
        lambda: post_decision(first_console, dispute, refund="partial", amount="100"),
        lambda: post_decision(second_console, dispute, refund="partial", amount="200"),
    )

    assert (Refund.objects.count(), AuditEntry.objects.count()) == (1, 1)


def test_urgent_dispute_is_listed_before_older_ones(console, dispute):
    urgent_dispute = create_dispute(reason=DisputeReason.CANNOT_PARK)

    items = console.get("/staff/queues/disputes").context["page"].items

    assert items == [urgent_dispute, dispute]


def test_decision_leads_to_an_urgent_dispute_before_a_later_one(console):
    urgent_dispute = create_dispute(reason=DisputeReason.CANNOT_PARK)
    decided_dispute, _later_dispute = create_dispute(), create_dispute()

    response = post_decision(console, decided_dispute, refund="none")

    assert response.url == f"/staff/disputes/{urgent_dispute.id}"


def test_page_shows_the_thread_of_each_party(console, dispute):
    for thread in Thread.objects.filter(dispute_id=dispute.id):
        create_message(thread, text=f"From {thread.user_id}")

    response = console.get(f"/staff/disputes/{dispute.id}")

    assert f"From {dispute.booking.driver_id}" in response.text
    assert f"From {dispute.booking.owner_id}" in response.text


def test_page_shows_photos_by_signed_urls(console):
    booking = BookingFactory()
    photo = create_attachment(booking.driver)
    dispute = create_dispute(booking=booking, photo_ids=[photo.id])

    response = console.get(f"/staff/disputes/{dispute.id}")

    assert 'alt="Photo 1"' in response.text
    assert photo.file_key not in response.text


def test_moderator_who_is_a_party_sees_no_thread(console, moderator):
    dispute = create_dispute(booking=BookingFactory(driver=moderator))

    assert console.get(f"/staff/disputes/{dispute.id}").context["conversations"] == []


def test_moderator_who_is_a_party_cannot_resolve(console, moderator):
    dispute = create_dispute(booking=BookingFactory(driver=moderator, total=TOTAL))

    post_decision(console, dispute, refund="full")

    assert dispute.status == DisputeStatus.OPEN
