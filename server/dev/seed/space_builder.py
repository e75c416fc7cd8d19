"""Builds listings in memory and inserts them in bulk, without moderation."""

from collections.abc import Sequence
from pathlib import Path
from random import Random
from typing import Any, NamedTuple

from django.conf import settings
from tzfpy import get_tz

from dev.seed import space_samples as samples
from dev.seed.uploads import build_photo_upload, create_document_upload, list_photo_files
from dvorik.accounts.models import User
from dvorik.places.geometry import METERS_PER_DEGREE, Point
from dvorik.places.selectors import find_nearest_address
from dvorik.spaces.listing import Location
from dvorik.spaces.models import (
    AvailabilityRule,
    Space,
    SpaceDocument,
    SpacePhoto,
    SpaceStatus,
    SpaceType,
)
from dvorik.spaces.weekly_schedule import WeeklyRule, convert_rules_to_minute_ranges
from dvorik.uploads.models import Upload

STANDARD_TERMS: dict[str, Any] = {
    "price_per_hour": 100_00,
    "price_per_day": 1_000_00,
    "instant_booking": True,
    "schedule": samples.ALWAYS_OPEN,
}
HOURLY_RUBLES_BY_TYPE = {
    SpaceType.OPEN: range(50, 160, 10),
    SpaceType.COVERED: range(80, 200, 10),
    SpaceType.UNDERGROUND: range(120, 310, 10),
    SpaceType.GARAGE: range(100, 260, 10),
}


class SpaceSample(NamedTuple):
    space: Space
    schedule: list[WeeklyRule]
    photo_files: list[Path]


def get_city_center() -> Point:
    return Point(settings.DEFAULT_CITY["lat"], settings.DEFAULT_CITY["lon"])


def choose_point(random: Random, *, spread_meters: float) -> Point:
    """Return a point from a normal distribution around the default city's centre."""
    center = get_city_center()
    spread = spread_meters / METERS_PER_DEGREE
    return Point(
        random.gauss(center.lat, spread), random.gauss(center.lon, spread / center.lon_scale)
    )


def describe_point(point: Point) -> Location:
    """Return `point` with the nearest address, or with the city's name if it has none."""
    address = find_nearest_address(point=point)
    return Location(address.label if address else settings.DEFAULT_CITY["name"], *point)


def build_space_sample(
    random: Random, *, owner: User, location: Location, **overrides: Any
) -> SpaceSample:
    """Return a random approved listing. `overrides` are `Space` fields and `schedule`."""
    space_type = overrides.pop("type", None) or random.choice([SpaceType.OPEN, *SpaceType])
    schedule = overrides.pop("schedule", None) or random.choice(samples.SCHEDULES)
    price_per_hour = random.choice(HOURLY_RUBLES_BY_TYPE[space_type]) * 100
    fields = {
        "title": random.choice(samples.TITLES_BY_TYPE[space_type])
        + random.choice(samples.TITLE_ENDINGS),
        "ev_charging": random.random() < 0.2,
        "max_height_cm": None if space_type == SpaceType.OPEN else random.randrange(190, 270, 10),
        "length_cm": random.randrange(500, 620, 10),
        "width_cm": random.randrange(240, 310, 10),
        "price_per_hour": price_per_hour,
        "price_per_day": random.choice([None, *(price_per_hour * hours for hours in (6, 8, 10))]),
        "instant_booking": random.random() < 0.6,
        "rules": random.choice(samples.RULES),
        "access_info": samples.ACCESS_INSTRUCTIONS_BY_TYPE[space_type].format(
            code=random.randint(1000, 9999), bay=random.randint(1, 60)
        ),
        "status": SpaceStatus.APPROVED,
    }
    space = Space(
        owner=owner,
        type=space_type,
        time_zone=get_tz(location.lon, location.lat),
        open_minutes=convert_rules_to_minute_ranges(schedule),
        **(location._asdict() | fields | overrides),
    )
    photo_files = random.sample(list_photo_files(space_type), random.randint(2, 4))
    return SpaceSample(space, schedule, photo_files)


def save_space_samples(space_samples: Sequence[SpaceSample]) -> list[Space]:
    spaces = Space.objects.bulk_create(sample.space for sample in space_samples)
    AvailabilityRule.objects.bulk_create(
        AvailabilityRule(space=space, **rule._asdict())
        for space, schedule, _ in space_samples
        for rule in schedule
    )
    photos = [
        SpacePhoto(
            space=space, order=order, upload=build_photo_upload(owner=space.owner, photo_file=file)
        )
        for space, _, photo_files in space_samples
        for order, file in enumerate(photo_files)
    ]
    Upload.objects.bulk_create(photo.upload for photo in photos)
    SpacePhoto.objects.bulk_create(photos)
    owners = {space.owner for space in spaces}
    documents = {owner: create_document_upload(owner=owner) for owner in owners}
    SpaceDocument.objects.bulk_create(
        SpaceDocument(space=space, upload=documents[space.owner]) for space in spaces
    )
    return spaces
