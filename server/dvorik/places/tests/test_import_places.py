from concurrent.futures import ThreadPoolExecutor
from io import StringIO

import pytest
from django.core.management import CommandError, call_command
from django.db import connection, transaction

from dvorik.places.models import Address, Place
from dvorik.places.services import replace_places
from dvorik.places.tests.factories import build_record

# Fixtures are OPL, the line-based OpenStreetMap format. These nodes are a square's corners.
CORNERS = "n1 x37.0 y55.0\nn2 x37.2 y55.0\nn3 x37.2 y55.2\nn4 x37.0 y55.2\n"
ADDRESS_TAGS = "addr:street=Арбат,addr:housenumber=7"
ADDRESS_NODE = f"n5 T{ADDRESS_TAGS} x37.1 y55.1\n"


@pytest.fixture
def import_extract(tmp_path):
    def run_import(contents, file_name="city.osm.opl"):
        extract_file = tmp_path / file_name
        extract_file.write_text(contents, encoding="utf-8")
        output = StringIO()
        call_command("import_places", extract_file, stdout=output)
        return output.getvalue()

    return run_import


def get_address_labels():
    return [address.label for address in Address.objects.all()]


@pytest.mark.parametrize(
    "objects",
    [
        ADDRESS_NODE,
        f"w1 T{ADDRESS_TAGS} Nn1,n2,n3,n4,n1\n",
        f"w1 Nn1,n2,n3,n4,n1\nr1 Ttype=multipolygon,{ADDRESS_TAGS} Mw1@outer\n",
    ],
    ids=["node", "way", "multipolygon"],
)
def test_address_is_at_the_centre_of_its_object(import_extract, objects):
    import_extract(CORNERS + objects)

    address = Address.objects.get()
    assert (address.lat, address.lon) == pytest.approx((55.1, 37.1))


@pytest.mark.parametrize(
    ("tags", "expected_kind"),
    [("highway=primary", "street"), ("railway=station", "station"), ("shop=mall", "landmark")],
)
def test_named_object_becomes_a_place(import_extract, tags, expected_kind):
    import_extract(f"{CORNERS}w1 Tname=Арбат,{tags} Nn1,n2\n")

    assert Place.objects.get(name="Арбат").kind == expected_kind


def test_landmark_is_imported_under_its_english_name_too(import_extract):
    import_extract("n1 Ttourism=attraction,name=Кремль,name:en=Kremlin x37.6 y55.7\n")

    assert {place.name for place in Place.objects.all()} == {"Кремль", "Kremlin"}


def test_street_that_leaves_the_extract_is_imported(import_extract):
    import_extract(f"{CORNERS}w1 Tname=Арбат,highway=primary Nn1,n98,n99\n")

    assert Place.objects.values_list("lat", "lon").get() == (55, 37)


def test_address_of_a_building_and_its_shop_is_imported_once(import_extract):
    import_extract(f"{CORNERS}{ADDRESS_NODE}w1 T{ADDRESS_TAGS} Nn1,n2,n3,n4,n1\n")

    assert get_address_labels() == ["Арбат, 7"]


def test_import_reports_its_totals(import_extract):
    assert "Imported 1 addresses and 1 streets" in import_extract(ADDRESS_NODE)


def test_rerun_replaces_the_previous_places(import_extract):
    import_extract(ADDRESS_NODE)

    import_extract(ADDRESS_NODE.replace("Арбат", "Покровка"))

    assert get_address_labels() == ["Покровка, 7"]


@pytest.mark.parametrize(
    ("contents", "file_name", "expected_message"),
    [
        ("not a PBF file", "city.osm.pbf", "not a readable OpenStreetMap extract"),
        ("street,house", "city.csv", "not a readable OpenStreetMap extract"),
        (ADDRESS_NODE + "?\n", "city.osm.opl", "not a readable OpenStreetMap extract"),
        (CORNERS, "city.osm.opl", "has no streets"),
    ],
)
def test_unusable_extract_keeps_the_places(import_extract, contents, file_name, expected_message):
    replace_places(records=[build_record("Покровка", "1")])

    with pytest.raises(CommandError, match=expected_message):
        import_extract(contents, file_name)

    assert get_address_labels() == ["Покровка, 1"]


def test_missing_extract_is_named(tmp_path):
    with pytest.raises(CommandError, match=r"absent\.osm\.pbf does not exist"):
        call_command("import_places", tmp_path / "absent.osm.pbf")


@pytest.mark.django_db(transaction=True)
def test_previous_places_stay_readable_during_an_import():
    def read_labels_and_disconnect():
        labels = get_address_labels()
        connection.close()
        return labels

    replace_places(records=[build_record("Покровка", "1")])

    with ThreadPoolExecutor() as executor, transaction.atomic():
        replace_places(records=[build_record("Арбат", "7")])
        labels = executor.submit(read_labels_and_disconnect).result(timeout=10)

    assert labels == ["Покровка, 1"]
