import gzip

import pytest

from dvorik.accounts.models import Block, UserStatus
from dvorik.bookings.tests.factories import build_period
from dvorik.search.markers import MAX_PIN_COUNT
from dvorik.search.tests.search_requests import (
    MOSCOW_BBOX,
    get_ids,
    list_pin_ids,
    request_markers,
)
from dvorik.spaces.models import Space, SpaceStatus
from dvorik.spaces.tests.factories import SpaceFactory


def create_adjacent_spaces(*, count, owner, lat=55.751, lon=37.601):
    return Space.objects.bulk_create(
        Space(
            owner=owner,
            lat=lat + index * 1.234567e-6,
            lon=lon + index * 2.345678e-6,
            price_per_hour=100_00 + index,
            status=SpaceStatus.APPROVED,
        )
        for index in range(count)
    )


def test_returns_pin_and_time_zone(api_client):
    space = SpaceFactory(lat=55.7580004, lon=37.612, price_per_hour=150_00, ev_charging=True)

    response = request_markers(api_client)

    expected_pin = {
        "id": str(space.id),
        "lat": 55.758,
        "lon": 37.612,
        "pricePerHour": 150_00,
        "evCharging": True,
    }
    assert response.json() == {"pins": [expected_pin], "clusters": [], "timeZone": "Europe/Moscow"}


def test_requires_token(client):
    assert request_markers(client).status_code == 401


@pytest.mark.parametrize(
    "position", [{"lat": 55.69}, {"lat": 55.81}, {"lon": 37.49}, {"lon": 37.71}]
)
def test_omits_space_outside_box(api_client, position):
    SpaceFactory(**position)

    assert list_pin_ids(api_client) == set()


@pytest.mark.parametrize("status", sorted(set(SpaceStatus) - {SpaceStatus.APPROVED}))
def test_omits_space_that_is_not_approved(api_client, status):
    SpaceFactory(status=status)

    assert list_pin_ids(api_client) == set()


def test_omits_space_of_suspended_owner(api_client):
    SpaceFactory(owner__status=UserStatus.SUSPENDED)

    assert list_pin_ids(api_client) == set()


def test_omits_spaces_across_block_in_either_direction(api_client, driver):
    Block.objects.create(blocker=driver, blocked=SpaceFactory().owner)
    Block.objects.create(blocker=SpaceFactory().owner, blocked=driver)

    assert list_pin_ids(api_client) == set()


def test_box_across_antimeridian_covers_both_sides(api_client):
    west_space = SpaceFactory(lat=-16.8, lon=179.9)
    east_space = SpaceFactory(lat=-16.8, lon=-179.9)
    SpaceFactory(lat=-16.8, lon=0)

    assert list_pin_ids(api_client, bbox="179,-17,-179,-16") == get_ids(west_space, east_space)


def test_returns_pins_up_to_limit(api_client, driver):
    create_adjacent_spaces(count=MAX_PIN_COUNT, owner=driver)

    assert len(list_pin_ids(api_client)) == MAX_PIN_COUNT


def test_returns_clusters_above_limit(api_client, driver):
    create_adjacent_spaces(count=MAX_PIN_COUNT, owner=driver)
    create_adjacent_spaces(count=2, owner=driver, lon=37.69)

    markers = request_markers(api_client).json()

    assert markers["pins"] == []
    assert sorted(cluster["spaceCount"] for cluster in markers["clusters"]) == [2, MAX_PIN_COUNT]


def test_only_space_of_cell_stays_pin(api_client, driver):
    create_adjacent_spaces(count=MAX_PIN_COUNT, owner=driver)
    distant_space = SpaceFactory(lat=55.712345678901, lon=37.512345678901)

    assert list_pin_ids(api_client) == get_ids(distant_space)


def test_clusters_stay_in_position_after_pan(api_client, driver):
    create_adjacent_spaces(count=MAX_PIN_COUNT, owner=driver)
    create_adjacent_spaces(count=2, owner=driver, lon=37.63)

    clusters = request_markers(api_client).json()["clusters"]
    panned_clusters = request_markers(api_client, bbox="37.53,55.71,37.73,55.81").json()["clusters"]

    assert sorted(panned_clusters, key=str) == sorted(clusters, key=str)


def test_clusters_spaces_in_box_without_area(api_client, driver):
    create_adjacent_spaces(count=MAX_PIN_COUNT + 1, owner=driver)
    Space.objects.update(lat=55.75, lon=37.5)

    markers = request_markers(api_client, bbox="37.5,55.75,37.5,55.75").json()

    assert markers["clusters"] == [{"lat": 55.75, "lon": 37.5, "spaceCount": MAX_PIN_COUNT + 1}]


def test_largest_response_compresses_below_15_kb(api_client, driver):
    create_adjacent_spaces(count=MAX_PIN_COUNT, owner=driver)

    response = api_client.get("/spaces", {"bbox": MOSCOW_BBOX}, headers={"Accept-Encoding": "gzip"})

    assert len(response.content) < 15_000 < len(gzip.decompress(response.content))


@pytest.mark.parametrize(("filters", "query_count"), [({}, 2), (build_period(10, 12), 3)])
def test_query_count_is_constant(api_client, django_assert_num_queries, filters, query_count):
    SpaceFactory.create_batch(3)

    with django_assert_num_queries(query_count):
        request_markers(api_client, **filters)


@pytest.mark.parametrize(
    "bbox",
    [
        "",
        "37.5,55.7,37.7",
        "37.5,55.7,37.7,55.8,1",
        "a,b,c,d",
        "37.5,55.8,37.7,55.7",
        "37.5,55.7,37.7,91",
        "-181,55.7,37.7,55.8",
        "nan,55.7,37.7,55.8",
        "37.5,nan,37.7,55.8",
        "37.5,55.7,inf,55.8",
        "37.5,55.7,37.7,55.8\0",
        "1" * 1_000,
    ],
)
def test_refuses_invalid_box(api_client, bbox):
    response = request_markers(api_client, bbox=bbox)

    assert response.status_code == 400
    assert list(response.json()["details"]["fields"]) == ["bbox"]


@pytest.mark.parametrize("bbox", ["-180,-90,180,90", "180,90,180,90", "-180,-90,-180,-90"])
def test_accepts_extreme_box(api_client, bbox):
    assert request_markers(api_client, bbox=bbox).status_code == 200
