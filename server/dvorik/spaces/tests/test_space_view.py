from datetime import time

import pytest

from dvorik.accounts.models import Block, UserStatus
from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.spaces.models import Space, SpaceStatus
from dvorik.spaces.selectors import select_cover_thumbnail_key
from dvorik.spaces.tests.factories import SpaceFactory, SpacePhotoFactory, create_complete_space
from dvorik.spaces.weekly_schedule import WeeklyRule

HIDDEN_STATUSES = [SpaceStatus.PENDING, SpaceStatus.REJECTED, SpaceStatus.PAUSED]


def get_space(space, *, viewer=None):
    return create_api_client(viewer or UserFactory()).get(f"/spaces/{space.id}")


def test_space_lists_its_weekly_rules():
    space = SpaceFactory(schedule=[WeeklyRule(4, time(20), time(8))])

    availability = get_space(space).json()["availability"]

    assert availability == [
        {
            "id": str(space.availability_rules.get().id),
            "spaceId": str(space.id),
            "weekday": 4,
            "from": "20:00",
            "to": "08:00",
        }
    ]


def test_space_lists_its_photos_in_order():
    space = SpaceFactory()
    second, first = (SpacePhotoFactory(space=space, order=order) for order in (1, 0))

    photos = get_space(space).json()["photos"]

    assert [photo["id"] for photo in photos] == [str(first.upload_id), str(second.upload_id)]


def test_photo_names_its_space_and_order():
    space = SpaceFactory()
    SpacePhotoFactory(space=space, order=0)

    (photo,) = get_space(space).json()["photos"]

    assert (photo["spaceId"], photo["order"]) == (str(space.id), 0)


def test_space_reveals_no_private_data():
    space = create_complete_space()

    body = get_space(space).text

    private_values = [space.access_info, space.owner.phone, str(space.documents.get().upload_id)]
    assert [value for value in private_values if value in body] == []


def test_space_query_count_is_constant(django_assert_num_queries):
    space = SpaceFactory()
    SpacePhotoFactory.create_batch(5, space=space)
    client = create_api_client(UserFactory())

    with django_assert_num_queries(4):
        client.get(f"/spaces/{space.id}")


@pytest.mark.parametrize("status", [*HIDDEN_STATUSES, SpaceStatus.REMOVED])
def test_driver_finds_only_an_approved_space(status):
    assert get_space(SpaceFactory(status=status)).status_code == 404


@pytest.mark.parametrize("status", HIDDEN_STATUSES)
def test_owner_previews_a_hidden_space(status):
    space = SpaceFactory(status=status)

    assert get_space(space, viewer=space.owner).json()["status"] == status


def test_space_of_a_suspended_owner_is_hidden():
    assert get_space(SpaceFactory(owner__status=UserStatus.SUSPENDED)).status_code == 404


def test_space_is_hidden_from_a_driver_whom_the_owner_blocked():
    space = SpaceFactory()
    block = Block.objects.create(blocker=space.owner, blocked=UserFactory())

    assert get_space(space, viewer=block.blocked).status_code == 404


def test_space_is_hidden_from_a_driver_who_blocked_the_owner():
    space = SpaceFactory()
    block = Block.objects.create(blocker=UserFactory(), blocked=space.owner)

    assert get_space(space, viewer=block.blocker).status_code == 404


def test_block_between_other_users_hides_nothing():
    space = SpaceFactory()
    Block.objects.create(blocker=space.owner, blocked=UserFactory())

    assert get_space(space).status_code == 200


def test_cover_is_the_first_photo():
    space = SpaceFactory()
    SpacePhotoFactory(space=space, order=1)
    cover = SpacePhotoFactory(space=space, order=0)

    annotated_space = Space.objects.annotate(cover_key=select_cover_thumbnail_key()).get()

    assert annotated_space.cover_key == cover.upload.thumbnail_key
