import pytest
from django.db import connection

from dvorik.accounts.models import User
from dvorik.accounts.tests.factories import UserFactory
from dvorik.bookings.tests.factories import BookingFactory
from dvorik.spaces.models import Space
from dvorik.spaces.tests.factories import SpaceFactory
from dvorik.staff.selectors.search import build_text_condition


@pytest.mark.parametrize("query", ["+79990000001", "8 999 000-00-01", " (999) 000 00 01 "])
def test_phone_as_typed_opens_the_user(console, query):
    user = UserFactory(phone="+79990000001")

    assert console.get("/staff/search", {"q": query}).url == f"/staff/users/{user.id}"


@pytest.mark.parametrize("query", ["a 482 km 797", "#3F2504E0", "3f2504e0-4f89-41d3"])
def test_plate_or_id_prefix_as_typed_opens_the_booking(console, query):
    booking = BookingFactory(id="3f2504e0-4f89-41d3-9a0c-0305e82c3301", plate="А482КМ797")
    BookingFactory(plate="Т035ОР177")

    assert console.get("/staff/search", {"q": query}).url == f"/staff/bookings/{booking.id}"


@pytest.mark.parametrize("query", ["тихий", "кенесары 40", "двор, Кенесары"])
def test_words_of_a_title_or_address_open_the_space(console, query):
    space = SpaceFactory(title="Тихий двор", address="улица Кенесары, 40")
    SpaceFactory(title="Гараж", address="улица Кенесары, 12")

    assert console.get("/staff/search", {"q": query}).url == f"/staff/spaces/{space.id}"


def test_several_users_with_the_name_are_listed(console):
    users = [UserFactory(name="Анна Петрова"), UserFactory(name="Анна Ким")]

    results = console.get("/staff/search", {"q": "анна"}).context["results"]

    assert set(results.users) == set(users)


@pytest.mark.parametrize("query", ["", "\x00", "%", "9" * 101, "' OR 1=1"])
def test_query_that_matches_nothing_explains_what_to_enter(console, query):
    BookingFactory()

    assert "Nothing found" in console.get("/staff/search", {"q": query}).text


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("model", "field_names", "index_name"),
    [(User, ["name"], "user_text_search"), (Space, ["title", "address"], "space_text_search")],
)
def test_text_condition_can_use_the_trigram_index(model, field_names, index_name):
    with connection.cursor() as cursor:
        cursor.execute("SET LOCAL enable_seqscan = off")

    plan = model.objects.filter(build_text_condition("garage", *field_names)).explain()

    assert index_name in plan
