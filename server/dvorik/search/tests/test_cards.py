import pytest

from dvorik.bookings.tests.factories import BookingFactory, build_moscow_time, build_period
from dvorik.search.tests.search_requests import MOSCOW_BBOX, list_results
from dvorik.spaces.models import SpaceStatus
from dvorik.spaces.tests.factories import SpaceFactory, SpacePhotoFactory

PERIOD_OF_26_HOURS = {"start": build_moscow_time(10), "end": build_moscow_time(12, day=15)}


def list_titles(api_client, **parameters):
    return [card["title"] for card in list_results(api_client, **parameters)]


def test_result_has_total_for_period(api_client):
    SpaceFactory(price_per_hour=100_00, price_per_day=1_000_00)

    [card] = list_results(api_client, **PERIOD_OF_26_HOURS)

    assert card["total"] == 1_200_00


def test_result_has_no_total_or_distance_without_period_and_origin(api_client):
    SpaceFactory()

    [card] = list_results(api_client)

    assert (card["total"], card["distanceMeters"]) == (None, None)


def test_result_has_cover_thumbnail(api_client):
    cover = SpacePhotoFactory(order=0)
    SpacePhotoFactory(space=cover.space, order=1)

    [card] = list_results(api_client)

    assert card["thumbnailUrl"].endswith(cover.upload.thumbnail_key)


def test_results_omit_booked_space(api_client):
    BookingFactory(**build_period(10, 12))

    assert list_results(api_client, **build_period(11, 13)) == []


def test_sorts_by_distance_from_origin(api_client):
    SpaceFactory(title="Far", lat=55.75)
    SpaceFactory(title="Near", lat=55.79)

    assert list_titles(api_client, lat=55.8, lon=37.6) == ["Near", "Far"]


def test_sorts_by_distance_from_box_centre_without_origin(api_client):
    SpaceFactory(title="Far", lat=55.79)
    SpaceFactory(title="Near", lat=55.75)

    assert list_titles(api_client) == ["Near", "Far"]


def test_measures_distance_across_antimeridian(api_client):
    SpaceFactory(lat=0, lon=-179.995)

    [card] = list_results(api_client, bbox="179,-1,-179,1", lat=0, lon=179.995)

    assert card["distanceMeters"] == 1_113


def test_sorts_by_total_rather_than_hourly_price(api_client):
    SpaceFactory(title="Hourly", price_per_hour=100_00, price_per_day=None)
    SpaceFactory(title="Daily", price_per_hour=200_00, price_per_day=1_000_00)

    assert list_titles(api_client, sort="total", **PERIOD_OF_26_HOURS) == ["Daily", "Hourly"]


def test_sorts_by_hourly_price_without_period(api_client):
    SpaceFactory(title="Expensive", price_per_hour=200_00, lat=55.75)
    SpaceFactory(title="Cheap", price_per_hour=100_00, lat=55.79)

    assert list_titles(api_client, sort="total") == ["Cheap", "Expensive"]


def test_sorts_by_rating_then_review_count(api_client):
    SpaceFactory(title="Unrated")
    SpaceFactory(title="Few reviews", rating_avg=4.8, rating_count=2)
    SpaceFactory(title="Many reviews", rating_avg=4.8, rating_count=20)

    assert list_titles(api_client, sort="rating") == ["Many reviews", "Few reviews", "Unrated"]


def test_sorts_only_nearest_spaces(api_client, monkeypatch):
    monkeypatch.setattr("dvorik.search.cards.MAX_CARD_COUNT", 1)
    SpaceFactory(title="Far and cheap", price_per_hour=100_00, lat=55.79)
    SpaceFactory(title="Near", price_per_hour=200_00, lat=55.75)

    assert list_titles(api_client, sort="total") == ["Near"]


def test_search_query_count_is_constant(api_client, django_assert_num_queries):
    SpacePhotoFactory.create_batch(3)

    with django_assert_num_queries(3):
        list_results(api_client, **build_period(10, 12))


@pytest.mark.parametrize(
    "parameters", [{"sort": "title"}, {"lat": 55.7}, {"lat": "nan", "lon": 37.6}]
)
def test_search_refuses_invalid_parameter(api_client, parameters):
    response = api_client.get("/spaces/search", {"bbox": MOSCOW_BBOX, **parameters})

    assert response.status_code == 400


def test_card_equals_search_result(api_client):
    space = SpacePhotoFactory().space
    parameters = {"lat": 55.75, "lon": 37.6, **PERIOD_OF_26_HOURS}

    response = api_client.get(f"/spaces/{space.id}/card", parameters)

    assert [response.json()] == list_results(api_client, **parameters)


def test_card_of_hidden_space_is_not_found(api_client):
    space = SpaceFactory(status=SpaceStatus.PENDING)

    assert api_client.get(f"/spaces/{space.id}/card").status_code == 404
