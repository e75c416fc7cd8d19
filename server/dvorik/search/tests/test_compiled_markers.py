"""The map's compiled queries return what the ORM returns for the same querysets."""

from datetime import date, time
from itertools import product

import pytest
from django.utils import timezone

from dvorik.bookings.tests.factories import BookingFactory, build_period
from dvorik.search.bounding_box import BoundingBox
from dvorik.search.markers import select_cells, select_first_pins
from dvorik.search.selectors import build_search_filters
from dvorik.spaces.models import SpaceType
from dvorik.spaces.tests.factories import SpaceFactory
from dvorik.spaces.weekly_schedule import WeeklyRule

OPTION_VALUES = {
    "bbox": [BoundingBox(37.5, 55.7, 37.7, 55.8), BoundingBox(30.0, 50.0, -170.0, 70.0)],
    "covered": [None, True, False],
    "ev_charging": [False, True],
    "max_price_per_hour": [None, 0, 100_00],
    "min_height_cm": [None, 200],
}


@pytest.fixture(autouse=True)
def spaces(clock):
    SpaceFactory(type=SpaceType.GARAGE, ev_charging=True, max_height_cm=200)
    SpaceFactory(price_per_hour=100_01, ev_charging=True, max_height_cm=199)
    SpaceFactory(schedule=[WeeklyRule(4, time(11), time(18))])
    SpaceFactory(closed_dates=[date(2027, 5, 14)])
    SpaceFactory(lat=64.7, lon=-175.0, time_zone="Asia/Anadyr")
    BookingFactory(**build_period(11, 13))


def list_filter_combinations():
    return [
        build_search_filters(
            **dict(zip(OPTION_VALUES, values, strict=True)), **period, now=timezone.now()
        )
        for period, *values in product([{}, build_period(10, 12)], *OPTION_VALUES.values())
    ]


@pytest.mark.parametrize(
    ("query", "cell_size"),
    [(select_first_pins, {}), (select_cells, {"cell_width": 0.5, "cell_height": 0.25})],
)
def test_compiled_query_matches_the_orm_for_every_filter_combination(driver, query, cell_size):
    for filters in list_filter_combinations():
        arguments = {"viewer_id": driver.id, "filters": filters, **cell_size}

        assert sorted(query.fetch_rows(**arguments)) == sorted(query.build_queryset(**arguments))
