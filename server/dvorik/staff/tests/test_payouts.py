import pytest

from dvorik.payouts.models import Payout
from dvorik.payouts.tasks import refresh_payout_queue
from dvorik.payouts.tests.factories import PayoutAccountFactory, create_earning
from dvorik.staff.models import AuditAction, AuditEntry


def create_payable_owner(**account_fields):
    owner = PayoutAccountFactory(**account_fields).owner
    create_earning(owner, 1_200_50)
    refresh_payout_queue()
    return owner


def post_payout(console, owner, amount="1 200,50"):
    form = {"amount": amount, "transfer_reference": "1042", "sequence_number": 1}
    path = f"/staff/payouts/{owner.id}"
    return console.post(path, {"action": "record_payout", **form}, follow=True)


def test_queue_lists_the_balances_due_to_other_owners(console, moderator):
    owner = create_payable_owner()
    create_payable_owner(owner=moderator)
    PayoutAccountFactory()

    rows = console.get("/staff/queues/payouts").context["rows"]

    assert [(row.user, row.title) for row in rows] == [(owner, "1,200.50\xa0₽")]


def test_page_shows_the_full_account_number(console):
    owner = create_payable_owner()

    assert "40817810899910004312" in console.get(f"/staff/payouts/{owner.id}").text


def test_typed_amount_is_recorded_in_kopecks(console):
    post_payout(console, create_payable_owner())

    assert Payout.objects.get().amount == 1_200_50


def test_repeated_submission_leaves_one_payout_and_one_audit_entry(console, moderator):
    owner = create_payable_owner()
    post_payout(console, owner, "100")

    response = post_payout(console, owner, "100")

    entry = AuditEntry.objects.get(action=AuditAction.RECORD_PAYOUT)
    assert (entry.moderator, entry.affected_user_id) == (moderator, owner.id)
    assert Payout.objects.count() == 1
    assert "a payout was recorded after you opened this page" in response.text


@pytest.mark.parametrize(
    ("amount", "expected_message"),
    [("1200.51", "the amount is more than is due"), ("all", "Enter an amount such as")],
)
def test_refused_amount_names_the_cause(console, amount, expected_message):
    response = post_payout(console, create_payable_owner(), amount)

    assert expected_message in response.text
    assert not Payout.objects.exists()


def test_payout_leads_to_the_next_owner(console):
    paid_owner, next_owner = create_payable_owner(), create_payable_owner()

    response = post_payout(console, paid_owner)

    assert response.context["owner"] == next_owner
