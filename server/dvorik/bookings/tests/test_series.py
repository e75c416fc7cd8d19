from datetime import UTC, date, datetime, time, timedelta

import pytest

from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.bookings.models import Booking
from dvorik.bookings.series import repeat_period
from dvorik.bookings.services.cancellation import cancel_upcoming_bookings
from dvorik.bookings.tasks import apply_booking_deadlines
from dvorik.bookings.tests.api import (
    complete_checkout,
    create_paid_series,
    create_series,
    create_unpaid_booking,
    get_refusal,
    list_statuses,
    open_checkout,
    post_action,
    post_booking,
    post_series,
)
from dvorik.bookings.tests.factories import BookingFactory, build_moscow_time, build_period
from dvorik.payments.models import PaymentStatus, Refund
from dvorik.spaces.tests.factories import SpaceFactory
from dvorik.spaces.weekly_schedule import WeeklyRule


def fetch_series_quote(space, **fields):
    query = {**build_period(10, 12), "weekdays": [0, 4, 5], "lastDate": "2027-05-17", **fields}
    return create_api_client(UserFactory()).get(f"/spaces/{space.id}/series-quote", query)


def list_rows(user, path="/bookings", **query):
    return create_api_client(user).get(path, query).json()["results"]


def test_quote_marks_taken_and_closed_days_and_prices_the_rest():
    space = SpaceFactory(schedule=[WeeklyRule(weekday, time(8), time(20)) for weekday in range(5)])
    BookingFactory(space=space, **build_period(11, 13, day=17))

    quote = fetch_series_quote(space).json()

    assert ([(day["date"], day["state"]) for day in quote["days"]], quote["total"]) == (
        [("2027-05-14", "free"), ("2027-05-15", "closed"), ("2027-05-17", "taken")],
        200_00,
    )


def test_quote_states_the_price_of_each_day():
    days = fetch_series_quote(SpaceFactory()).json()["days"]

    assert [day["total"] for day in days] == [200_00] * 3


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"lastDate": "2027-06-12"}, None),
        ({"lastDate": "2027-06-13"}, "invalid_series_dates"),
        ({"lastDate": "2027-05-13"}, "invalid_series_dates"),
        ({"lastDate": "9999-12-31"}, "invalid_series_dates"),
        ({"weekdays": [2]}, None),
        ({"end": build_moscow_time(10, day=15)}, None),
        ({"end": build_moscow_time(10, 1, day=15)}, "series_period_too_long"),
    ],
)
def test_quote_limits_the_range_and_the_daily_period(fields, expected):
    assert fetch_series_quote(SpaceFactory(), **fields).json().get("code") == expected


def test_repeated_period_keeps_its_wall_clock_time_across_a_dst_change():
    start = datetime(2027, 3, 26, 8, tzinfo=UTC)

    repeated_start, _ = repeat_period(
        start=start,
        end=start + timedelta(hours=2),
        local_date=date(2027, 3, 29),
        time_zone="Europe/Berlin",
    )

    assert repeated_start == datetime(2027, 3, 29, 7, tzinfo=UTC)


def test_series_whose_days_overlap_at_a_dst_change_is_refused(clock):
    # On 28 March, Berlin skips from 02:00 to 03:00, so the first day's 02:30 is 03:30.
    clock.move_to(datetime(2027, 3, 20, tzinfo=UTC))
    space = SpaceFactory(time_zone="Europe/Berlin")

    response = post_series(
        space,
        start="2027-03-26T03:00+01:00",
        end="2027-03-27T02:30+01:00",
        repeatDates=["2027-03-27", "2027-03-28"],
    )

    assert get_refusal(response) == (409, "time_unavailable")


def test_series_has_one_booking_per_date():
    starts = [day.start for day in create_series()]

    assert starts == [build_moscow_time(10, day=day) for day in (14, 17, 18)]


def test_one_taken_day_prevents_the_whole_series():
    booking = BookingFactory(**build_period(11, 13, day=18))

    response = post_series(booking.space)

    assert (get_refusal(response), Booking.objects.count()) == ((409, "time_unavailable"), 1)


def test_changed_total_prevents_the_whole_series():
    response = post_series(SpaceFactory(), expectedTotal=200_00)

    assert (get_refusal(response), Booking.objects.count()) == ((409, "price_changed"), 0)


@pytest.mark.parametrize(
    "fields",
    [
        {"repeatDates": ["2027-05-14"]},
        {"repeatDates": ["2027-05-14", "2027-05-14"]},
        {"repeatDates": ["2027-05-14", "2027-06-13"]},
        {"start": "9999-12-31T22:00:00Z", "end": "9999-12-31T23:00:00Z"},
        {"originalBookingId": "00000000-0000-0000-0000-000000000000"},
    ],
)
def test_invalid_series_is_refused(fields):
    assert post_series(SpaceFactory(), **fields).status_code == 400


def test_repeated_call_returns_the_same_series():
    space, options = SpaceFactory(), {"driver": UserFactory(), "headers": {"Idempotency-Key": "1"}}
    first_id = post_series(space, **options).json()["id"]

    second_id = post_series(space, **options).json()["id"]

    assert (second_id, Booking.objects.count()) == (first_id, 3)


def test_idempotency_key_cannot_be_reused_for_other_dates():
    space, options = SpaceFactory(), {"driver": UserFactory(), "headers": {"Idempotency-Key": "1"}}
    post_series(space, **options)

    response = post_series(space, repeatDates=["2027-05-14", "2027-05-17"], **options)

    assert get_refusal(response) == (409, "idempotency_key_reused")


@pytest.mark.parametrize(("is_instant", "limit"), [(True, 3), (False, 10)])
def test_series_counts_once_toward_the_limit(is_instant, limit):
    driver = create_series(instant_booking=is_instant)[0].driver
    spaces = SpaceFactory.create_batch(limit, instant_booking=is_instant)

    status_codes = [post_booking(space, driver=driver).status_code for space in spaces]

    assert status_codes == [201] * (limit - 1) + [409]


def test_owner_sees_one_request_with_the_days_and_total(django_assert_num_queries):
    client = create_api_client(create_series(instant_booking=False)[0].owner)

    with django_assert_num_queries(3):
        [request] = client.get("/owner/requests").json()["results"]

    assert request["series"] == {
        "dayCount": 3,
        "weekdays": [0, 1, 4],
        "firstStart": "2027-05-14T07:00:00Z",
        "lastStart": "2027-05-18T07:00:00Z",
        "total": 600_00,
    }


def test_owners_summary_counts_the_series_once():
    client = create_api_client(create_series(instant_booking=False)[0].owner)

    assert client.get("/owner/requests/summary").json()["requestCount"] == 1


@pytest.mark.parametrize(
    ("action", "expected"), [("accept", "awaitingPayment"), ("decline", "declined")]
)
def test_owners_answer_to_one_day_applies_to_all(action, expected):
    day = create_series(instant_booking=False)[1]

    post_action(day, action, user=day.owner, reason="Repairs")

    assert list_statuses() == [expected] * 3


def test_acceptance_reserves_no_day_when_one_is_unavailable():
    first_day, _, last_day = create_series(instant_booking=False)
    create_unpaid_booking(space=last_day.space, start=last_day.start + timedelta(hours=1))

    response = post_action(first_day, "accept", user=first_day.owner)

    assert (response.status_code, list_statuses()[:3]) == (409, ["requested"] * 3)


def test_refused_acceptance_names_the_unavailable_day():
    first_day, _, last_day = create_series(instant_booking=False)
    create_unpaid_booking(space=last_day.space, start=last_day.start + timedelta(hours=1))

    response = post_action(first_day, "accept", user=first_day.owner)

    assert response.json()["details"] == {
        "start": "2027-05-18T07:00:00Z",
        "end": "2027-05-18T09:00:00Z",
    }


def test_requested_series_loses_only_the_day_that_another_driver_pays_for():
    first_day = create_series(instant_booking=False)[0]
    other_booking = create_unpaid_booking(space=first_day.space, **build_period(9, 11))

    complete_checkout(open_checkout(other_booking))

    assert list_statuses() == ["paid", "declined", "requested", "requested"]


def test_every_day_opens_one_checkout_for_the_total():
    checkouts = {open_checkout(day) for day in create_series()}

    assert [checkout.amount for checkout in checkouts] == [600_00]


def test_one_charge_pays_every_day():
    create_paid_series()

    assert list_statuses() == ["paid"] * 3


def test_series_can_be_paid_after_a_failed_checkout():
    day = create_series()[0]
    complete_checkout(open_checkout(day), PaymentStatus.FAILED)

    complete_checkout(open_checkout(day))

    assert list_statuses() == ["paid"] * 3


def test_late_charge_pays_no_day_and_is_refunded_in_full(clock):
    day = create_series()[0]
    checkout = open_checkout(day)
    clock.move_to(day.payment_deadline)

    complete_checkout(checkout)

    assert list_statuses() == ["expired"] * 3
    assert sum(Refund.objects.values_list("amount", flat=True)) == 600_00


def test_each_step_of_a_series_sends_one_push():
    day = create_series(instant_booking=False)[0]

    post_action(day, "accept", user=day.owner)
    complete_checkout(open_checkout(day))
    cancel_upcoming_bookings(bookings=Booking.objects.all())

    bodies = list(day.driver.notifications.values_list("body", flat=True))
    assert bodies == ["Courtyard bay · 14 May, 10:00 · 3 days"] * 4


def test_days_of_a_request_expire_together_with_one_push(clock):
    day = create_series(instant_booking=False)[0]
    clock.move_to(day.answer_deadline)

    apply_booking_deadlines()

    assert (list_statuses(), day.driver.notifications.count()) == (["expired"] * 3, 2)


def test_upcoming_list_shows_the_next_day_for_the_remaining_days(clock):
    first_day, second_day, _ = create_paid_series()
    clock.move_to(first_day.start)

    [row] = list_rows(first_day.driver)

    assert (row["id"], row["series"]["dayCount"]) == (str(second_day.id), 2)


def test_past_list_shows_each_completed_day(clock):
    last_day = create_paid_series()[-1]
    clock.move_to(last_day.end)

    assert len(list_rows(last_day.driver, group="past")) == 3


def test_past_list_shows_an_expired_series_once(clock):
    day = create_series()[0]
    clock.move_to(day.payment_deadline)

    assert len(list_rows(day.driver, group="past")) == 1
