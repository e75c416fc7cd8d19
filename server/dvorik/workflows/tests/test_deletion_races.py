from functools import partial

import pytest

from dvorik.accounts.models import UserStatus
from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.api import (
    create_unpaid_booking,
    get_status_and_refunds,
    prepare_confirmation,
)
from dvorik.common.tests.concurrency import run_concurrently
from dvorik.workflows.services.deletion import delete_account

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.mark.parametrize("party_name", ["driver", "owner"])
def test_deletion_that_races_a_payment_is_either_refused_or_refunds_it(party_name):
    booking = create_unpaid_booking()
    party = getattr(booking, party_name)

    run_concurrently(prepare_confirmation(booking), partial(delete_account, user_id=party.id))

    party.refresh_from_db()
    assert (party.status, *get_status_and_refunds()) in [
        (UserStatus.ACTIVE, BookingStatus.PAID, []),
        (UserStatus.DELETED, BookingStatus.CANCELLED, [booking.total]),
    ]
