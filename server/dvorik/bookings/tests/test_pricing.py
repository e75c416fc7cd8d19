from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dvorik.bookings.periods import MAX_DURATION, MIN_DURATION
from dvorik.bookings.pricing import DAY, HOUR, calculate_price

durations = st.timedeltas(MIN_DURATION, MAX_DURATION)
prices = st.integers(1, 100_000_00)


@pytest.mark.parametrize(
    ("duration", "price_per_day", "expected_total"),
    [
        (timedelta(hours=1), 1_000_00, 100_00),
        (timedelta(hours=1, minutes=1), 1_000_00, 200_00),
        (timedelta(hours=23), 1_000_00, 2_300_00),
        (timedelta(hours=23, minutes=30), 1_000_00, 2_400_00),
        (timedelta(hours=24), 1_000_00, 1_000_00),
        (timedelta(hours=26), 1_000_00, 1_200_00),
        (timedelta(hours=26), None, 2_600_00),
    ],
)
def test_total_is_full_days_plus_hours_rounded_up(duration, price_per_day, expected_total):
    price = calculate_price(duration=duration, price_per_hour=100_00, price_per_day=price_per_day)

    assert price.total == expected_total


@given(duration=durations, price_per_day=st.none() | prices)
def test_charged_time_exceeds_the_duration_by_less_than_an_hour(duration, price_per_day):
    price = calculate_price(duration=duration, price_per_hour=100_00, price_per_day=price_per_day)

    charged_time = price.day_count * DAY + price.hour_count * HOUR
    assert duration <= charged_time < duration + HOUR


@given(duration=durations, price_per_hour=prices, price_per_day=prices)
def test_one_more_day_adds_the_day_price(duration, price_per_hour, price_per_day):
    rates = {"price_per_hour": price_per_hour, "price_per_day": price_per_day}

    price = calculate_price(duration=duration, **rates)
    longer_price = calculate_price(duration=duration + DAY, **rates)

    assert longer_price.total - price.total == price_per_day
