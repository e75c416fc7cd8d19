from dvorik.search.bounding_box import BoundingBox
from dvorik.search.time_zones import list_time_zones
from dvorik.spaces.models import SpaceStatus
from dvorik.spaces.tests.factories import SpaceFactory

EUROPEAN_RUSSIA = BoundingBox(west=30, south=50, east=55, north=60)


def test_each_zone_in_the_box_is_listed_once():
    SpaceFactory.create_batch(2)
    SpaceFactory(lat=53.2, lon=50.1, time_zone="Europe/Samara")

    assert list_time_zones(EUROPEAN_RUSSIA) == ["Europe/Moscow", "Europe/Samara"]


def test_zone_outside_the_box_is_not_listed():
    SpaceFactory(lat=56.8, lon=60.6, time_zone="Asia/Yekaterinburg")

    assert list_time_zones(EUROPEAN_RUSSIA) == []


def test_zone_of_a_paused_space_is_not_listed():
    SpaceFactory(status=SpaceStatus.PAUSED)

    assert list_time_zones(EUROPEAN_RUSSIA) == []


def test_zone_is_listed_for_a_box_across_the_antimeridian():
    SpaceFactory(lat=64.7, lon=177.5, time_zone="Asia/Anadyr")

    assert list_time_zones(BoundingBox(west=170, south=60, east=-170, north=70)) == ["Asia/Anadyr"]
