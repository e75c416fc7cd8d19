import pytest

from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.spaces.models import SpaceStatus, SpaceType
from dvorik.spaces.tests.factories import SpaceFactory


def request_prices(owner=None, **parameters):
    query = {"lat": SpaceFactory.lat, "lon": SpaceFactory.lon, "type": "open", **parameters}
    return create_api_client(owner or UserFactory()).get("/spaces/typical-prices", query)


def test_range_is_the_middle_half_of_the_prices():
    for rubles in (10, 100, 120, 150, 9_000):
        SpaceFactory(price_per_hour=rubles * 100)

    price_range = request_prices().json()["pricePerHour"]

    assert price_range == {"low": 100_00, "high": 150_00, "spaceCount": 5}


def test_four_spaces_give_no_range():
    SpaceFactory.create_batch(4)

    assert request_prices().json() == {"pricePerHour": None, "pricePerDay": None}


def test_day_range_needs_five_day_prices():
    SpaceFactory.create_batch(4)
    SpaceFactory(price_per_day=None)

    prices = request_prices().json()

    assert (prices["pricePerHour"]["spaceCount"], prices["pricePerDay"]) == (5, None)


@pytest.mark.parametrize(
    "fields",
    [
        {"type": SpaceType.GARAGE},
        {"status": SpaceStatus.PENDING},
        {"status": SpaceStatus.PAUSED},
        # 1.2 km north and 1.2 km east: inside the bounding box, outside the radius.
        {"lat": SpaceFactory.lat + 0.011, "lon": SpaceFactory.lon + 0.019},
    ],
)
def test_incomparable_space_is_not_counted(fields):
    SpaceFactory.create_batch(5)
    SpaceFactory(**fields)

    assert request_prices().json()["pricePerHour"]["spaceCount"] == 5


def test_own_spaces_are_not_counted():
    SpaceFactory.create_batch(5)
    own_space = SpaceFactory()

    assert request_prices(own_space.owner).json()["pricePerHour"]["spaceCount"] == 5


def test_spaces_under_a_roof_are_comparable():
    SpaceFactory.create_batch(3, type=SpaceType.COVERED)
    SpaceFactory.create_batch(2, type=SpaceType.UNDERGROUND)

    assert request_prices(type="garage").json()["pricePerHour"]["spaceCount"] == 5


@pytest.mark.parametrize("parameters", [{"lat": "nan"}, {"lon": 181}, {"type": "roof"}])
def test_invalid_parameter_is_refused(parameters):
    assert request_prices(**parameters).status_code == 400


def test_pole_has_no_range():
    assert request_prices(lat=90).json()["pricePerHour"] is None
