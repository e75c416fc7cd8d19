import pytest

from dvorik.accounts.models import UserStatus
from dvorik.spaces.models import SpaceStatus
from dvorik.spaces.tests.factories import SpaceFactory, create_complete_space


def test_page_links_to_the_space_in_the_app(client):
    space = create_complete_space()

    assert f'href="dvorik://spaces/{space.id}"' in client.get(f"/s/{space.id}").text


@pytest.mark.parametrize(
    ("language", "expected_price"), [("en", "1,200.50\xa0₽"), ("ru", "1\xa0200,50\xa0₽")]
)
def test_page_shows_the_price_in_the_readers_language(client, language, expected_price):
    space = SpaceFactory(price_per_hour=1_200_50)

    assert expected_price in client.get(f"/s/{space.id}", {"lang": language}).text


def test_page_shows_the_title_as_text(client):
    space = SpaceFactory(title='"><b>Yard')

    assert "<b>" not in client.get(f"/s/{space.id}").text


@pytest.mark.parametrize("private_text", ["Code 4816", "Maxim"])
def test_page_omits_the_access_instruction_and_the_owner(client, private_text):
    space = SpaceFactory(access_info="Code 4816", owner__name="Maxim")

    assert private_text not in client.get(f"/s/{space.id}").text


@pytest.mark.parametrize(
    "fields",
    [
        {"status": SpaceStatus.PENDING},
        {"status": SpaceStatus.PAUSED},
        {"status": SpaceStatus.REMOVED},
        {"owner__status": UserStatus.SUSPENDED},
    ],
)
def test_unlisted_space_has_no_page(client, fields):
    assert client.get(f"/s/{SpaceFactory(**fields).id}").status_code == 404
