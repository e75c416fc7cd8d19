import pytest

from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.places.geometry import Point
from dvorik.places.services import replace_places
from dvorik.places.tests.factories import build_record


@pytest.fixture
def api_client():
    return create_api_client(UserFactory())


@pytest.fixture(autouse=True)
def two_streets():
    replace_places(
        records=[
            build_record("улица Мира", "1", point=Point(55.75, 37.61)),
            build_record("проспект Мира", "1", point=Point(55.751, 37.61)),
        ]
    )


def test_search_returns_labels_with_coordinates(api_client):
    response = api_client.get("/places", {"q": "ул мира 1"})

    expected = {"label": "улица Мира, 1", "kind": "address", "lat": 55.75, "lon": 37.61}
    assert response.json()["results"][0] == expected


@pytest.mark.parametrize(("lat", "expected"), [(55, "улица Мира, 1"), (56, "проспект Мира, 1")])
def test_search_prefers_the_nearer_of_equal_matches(api_client, lat, expected):
    response = api_client.get("/places", {"q": "мира 1", "lat": lat, "lon": 37.61})

    assert response.json()["results"][0]["label"] == expected


@pytest.mark.parametrize(
    "parameters",
    [
        {},
        {"q": "а" * 101},
        {"q": "мира\0"},
        {"q": "мира", "lat": 55},
        {"q": "мира", "lat": "nan", "lon": 37},
        {"q": "мира", "lat": 91, "lon": 37},
    ],
)
def test_search_refuses_invalid_parameters(api_client, parameters):
    assert api_client.get("/places", parameters).status_code == 400


@pytest.mark.parametrize("path", ["/places?q=мира", "/places/nearest?lat=55&lon=37"])
def test_places_need_a_token(client, path):
    assert client.get(path).status_code == 401


def test_nearest_returns_the_closest_address(api_client):
    response = api_client.get("/places/nearest", {"lat": 55.7508, "lon": 37.6101})

    assert response.json()["place"]["label"] == "проспект Мира, 1"


@pytest.mark.parametrize(("lat", "lon"), [(55.747, 37.61), (90, 180)])
def test_nearest_is_null_beyond_300_metres(api_client, lat, lon):
    assert api_client.get("/places/nearest", {"lat": lat, "lon": lon}).json() == {"place": None}
