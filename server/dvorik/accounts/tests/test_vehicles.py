import pytest

from dvorik.accounts.tests.factories import UserFactory, VehicleFactory, create_api_client


def post_vehicle(user, **fields):
    return create_api_client(user).post("/me/vehicles", fields)


def test_vehicle_names_its_user():
    user = UserFactory()

    assert post_vehicle(user, plate="A123BC77").json()["userId"] == str(user.id)


@pytest.mark.parametrize(
    ("typed_plate", "expected_plate"),
    [
        ("а 123 вс 77", "А123ВС77"),
        ("a123bc777", "А123ВС777"),
        ("A-123-ВC 77 rus", "А123ВС77"),
        ("123 abc 01", "123ABC01"),
        ("m-ab 1234", "M-AB1234"),
    ],
)
def test_plate_is_normalized(typed_plate, expected_plate):
    assert post_vehicle(UserFactory(), plate=typed_plate).json()["plate"] == expected_plate


@pytest.mark.parametrize("plate", ["A", "A" * 13, "<b>1</b>", "--", "A1\x00"])
def test_invalid_plate_is_refused(plate):
    assert "plate" in post_vehicle(UserFactory(), plate=plate).json()["details"]["fields"]


@pytest.mark.parametrize(
    ("height_cm", "expected_status"), [(49, 400), (50, 201), (500, 201), (501, 400)]
)
def test_height_has_limits(height_cm, expected_status):
    response = post_vehicle(UserFactory(), plate="А123ВС77", heightCm=height_cm)

    assert response.status_code == expected_status


def test_latin_spelling_of_a_saved_plate_is_a_duplicate():
    vehicle = VehicleFactory(plate="А123ВС77")

    assert post_vehicle(vehicle.user, plate="A123BC77").json()["code"] == "duplicate_vehicle"


def test_eleventh_vehicle_is_refused():
    user = UserFactory()
    VehicleFactory.create_batch(10, user=user)

    assert post_vehicle(user, plate="X1").json()["code"] == "vehicle_limit_reached"


def test_list_has_only_own_vehicles(django_assert_num_queries):
    user = UserFactory()
    vehicles = VehicleFactory.create_batch(3, user=user)
    VehicleFactory()
    client = create_api_client(user)

    with django_assert_num_queries(2):
        response = client.get("/me/vehicles")

    assert [row["plate"] for row in response.json()] == [vehicle.plate for vehicle in vehicles]


def test_update_may_keep_the_plate():
    vehicle = VehicleFactory()
    fields = {"plate": vehicle.plate, "label": "White Kia", "heightCm": 150}

    response = create_api_client(vehicle.user).put(f"/me/vehicles/{vehicle.id}", fields)

    assert response.json() == {"id": str(vehicle.id), "userId": str(vehicle.user_id), **fields}


def test_delete_removes_the_vehicle():
    vehicle = VehicleFactory()

    create_api_client(vehicle.user).delete(f"/me/vehicles/{vehicle.id}")

    assert not vehicle.user.vehicles.exists()


@pytest.mark.parametrize("method", ["put", "delete"])
def test_vehicle_of_another_user_is_not_found(method):
    send_request = getattr(create_api_client(UserFactory()), method)

    assert send_request(f"/me/vehicles/{VehicleFactory().id}", {"plate": "X1"}).status_code == 404
