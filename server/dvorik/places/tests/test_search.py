import pytest
from hypothesis import given
from hypothesis import strategies as st

from dvorik.places.geometry import Point
from dvorik.places.models import PlaceKind
from dvorik.places.query_parser import parse_query
from dvorik.places.selectors import SUGGESTION_LIMIT, search_places
from dvorik.places.services import replace_places
from dvorik.places.tests.factories import CENTER, build_record

HOUSES_BY_STREET = {
    "Тверская улица": ["7", "7 с2", "7 к2", "7А", "7 сБ", "9 c1", "12/2", "70"],
    "Тверской бульвар": ["7"],
    "Тверская площадь": ["7"],
    "1-я Тверская-Ямская улица": ["2", "7"],
    "2-я Тверская-Ямская улица": ["1", "7"],
    "проспект Мира": ["5"],
    "улица Мира": ["5"],
    "Трёхгорный переулок": ["3"],
    "улица 8 Марта": ["1", "8"],
    "Большая Дмитровка": ["4"],
    "Малая Дмитровка": ["4"],
    "Набережная улица": ["6"],
    "улица Щепкина": ["2"],
    "улица Қабанбай батыра": ["11"],
}


@pytest.fixture
def city():
    houses = [
        build_record(street, number)
        for street, numbers in HOUSES_BY_STREET.items()
        for number in numbers
    ]
    station = build_record("Чистые пруды", kind=PlaceKind.STATION)
    replace_places(records=[*houses, station])


def search_labels(query, origin=CENTER):
    return [suggestion.label for suggestion in search_places(query=query, origin=origin)]


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("тверская ул 7", "Тверская улица, 7"),
        ("7 Тверская ул.", "Тверская улица, 7"),
        ("  ТВЕРСКАЯ   УЛИЦА,7 ", "Тверская улица, 7"),
        ("г. Москва, ул. Тверская, дом 7, кв. 15", "Тверская улица, 7"),
        ("тверская пл 7", "Тверская площадь, 7"),
        ("тверской б-р 7", "Тверской бульвар, 7"),
        ("пр-т Мира 5", "проспект Мира, 5"),
        ("трехгорный 3", "Трёхгорный переулок, 3"),
        ("Б. Дмитровка 4", "Большая Дмитровка, 4"),
        ("набережная 6", "Набережная улица, 6"),
        ("кабанбай батыра 11", "улица Қабанбай батыра, 11"),
        ("метро чистые пруды", "Чистые пруды"),
    ],
)
def test_typed_name_finds_the_place(city, query, expected_label):
    assert search_labels(query)[0] == expected_label


@pytest.mark.parametrize(
    ("typed_house", "expected_house"),
    [
        ("д. 7 стр. 2", "7 с2"),
        ("7с2", "7 с2"),
        ("7 str 2", "7 с2"),
        ("д7 корпус 2", "7 к2"),
        ("7 а", "7А"),
        ("7a", "7А"),
        ("7 сб", "7 сБ"),
        ("9 строение 1", "9 c1"),
        ("12/2", "12/2"),
        ("12", "12/2"),
    ],
)
def test_typed_house_number_finds_the_house(city, typed_house, expected_house):
    assert search_labels(f"Тверская {typed_house}")[0] == f"Тверская улица, {expected_house}"


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("8 марта 1", "улица 8 Марта, 1"),
        ("8 марта 8", "улица 8 Марта, 8"),
        ("1-я тверская ямская 2", "1-я Тверская-Ямская улица, 2"),
        ("1 2-я тверская-ямская", "2-я Тверская-Ямская улица, 1"),
        ("2 тверская ямская 7", "2-я Тверская-Ямская улица, 7"),
    ],
)
def test_number_in_a_street_name_is_not_the_house(city, query, expected_label):
    assert search_labels(query)[0] == expected_label


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("tverskaya 70", "Тверская улица, 70"),
        ("70 Tverskaia St", "Тверская улица, 70"),
        ("tryokhgorny pereulok 3", "Трёхгорный переулок, 3"),
        ("bolshaya dmitrovka 4", "Большая Дмитровка, 4"),
        ("shchepkina 2", "улица Щепкина, 2"),
        ("2nd Tverskaya-Yamskaya 7", "2-я Тверская-Ямская улица, 7"),
        ("Chistye Prudy", "Чистые пруды"),
    ],
)
def test_latin_letters_find_the_place(city, query, expected_label):
    assert search_labels(query)[0] == expected_label


@pytest.mark.parametrize("typed_name", ["шепкина", "епкина", "щепкнина", "щпекина", "щепкига"])
def test_one_typo_finds_the_house(city, typed_name):
    assert search_labels(f"{typed_name} 2")[0] == "улица Щепкина, 2"


@pytest.mark.parametrize("query", ["щ", "щеп", "щепкин", "улица ще"])
def test_unfinished_name_finds_the_street(city, query):
    assert search_labels(query)[0] == "улица Щепкина"


def test_unknown_house_suggests_its_street(city):
    assert search_labels("щепкина 99") == ["улица Щепкина"]


@pytest.mark.parametrize("query", ["", "?!", "ь", "%_\\", "жужелица", "9" * 100])
def test_query_that_matches_nothing_has_no_suggestions(city, query):
    assert search_labels(query) == []


def test_nearest_of_equal_addresses_is_suggested():
    suburb = Point(55.99, 37.2)
    replace_places(
        records=[build_record("улица Мира", "5"), build_record("улица Мира", "5", point=suburb)]
    )

    suggestion = search_places(query="мира 5", origin=Point(55.9, 37.2))[0]

    assert (suggestion.lat, suggestion.lon) == suburb


def test_suggestions_are_limited():
    replace_places(records=[build_record(f"{number}-я Парковая улица") for number in range(1, 17)])

    assert len(search_labels("парковая")) == SUGGESTION_LIMIT


def test_street_number_selects_among_many_streets_of_one_name():
    streets = [build_record(f"Проектируемый проезд № {number}") for number in range(100, 200)]
    replace_places(records=streets)

    assert search_labels("проектируемый 187")[0] == "Проектируемый проезд № 187"


def test_search_takes_two_queries(city, django_assert_num_queries):
    with django_assert_num_queries(2):
        search_labels("тверская 7 с2")


@given(st.text(max_size=100))
def test_any_text_has_an_interpretation_without_a_house(query):
    assert parse_query(query)[0].house is None
