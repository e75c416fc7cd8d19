from random import Random
from typing import Any

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from dev.seed.space_builder import (
    STANDARD_TERMS,
    build_space_sample,
    choose_point,
    describe_point,
    get_city_center,
    save_space_samples,
)
from dev.seed.space_samples import ALWAYS_OPEN
from dev.seed.users import OWNER_PHONE, get_residents
from dvorik.accounts.models import User
from dvorik.places.selectors import find_nearest_address
from dvorik.spaces.listing import Location
from dvorik.spaces.models import Space, SpaceStatus, SpaceType

RESIDENT_SPACE_COUNT = 300
# One resident space in this many has STANDARD_TERMS.
STANDARD_TERMS_INTERVAL = 12
SPREADS_METERS = [700, 1_800, 3_000]
CENTRAL_SPACE_TITLE = "Дворик в центре"

OWNER_SPACES: list[dict[str, Any]] = [
    {"title": "Дворик у старого дома", "type": SpaceType.OPEN, **STANDARD_TERMS},
    {
        "title": "Паркинг с зарядкой",
        "type": SpaceType.UNDERGROUND,
        "ev_charging": True,
        "instant_booking": False,
        "schedule": ALWAYS_OPEN,
    },
    {"status": SpaceStatus.PENDING, "type": SpaceType.GARAGE},
    {"status": SpaceStatus.PAUSED, "type": SpaceType.COVERED},
    {
        "status": SpaceStatus.REJECTED,
        "reject_reason": "В договоре указан другой адрес. Загрузите документ на это место.",
    },
    {"status": SpaceStatus.DRAFT},
    {"status": SpaceStatus.REMOVED},
]


def choose_locations(random: Random, *, location_count: int) -> list[Location]:
    """Return distinct real addresses, denser towards the default city's centre."""
    locations: dict[int, Location] = {}
    for _ in range(location_count * 10):
        point = choose_point(random, spread_meters=random.choice(SPREADS_METERS))
        if address := find_nearest_address(point=point):
            locations[address.id] = Location(address.label, address.lat, address.lon)
        if len(locations) == location_count:
            return list(locations.values())
    raise ImproperlyConfigured(
        f"Found fewer than {location_count} addresses around DEFAULT_CITY={settings.DEFAULT_CITY}. "
        "Run import_places with an extract of that city."
    )


def seed_resident_spaces() -> None:
    residents = get_residents()
    if Space.objects.filter(owner__in=residents).exists():
        return
    random = Random("resident spaces")
    central_sample = build_space_sample(
        random,
        owner=residents[0],
        location=describe_point(get_city_center()),
        title=CENTRAL_SPACE_TITLE,
        type=SpaceType.OPEN,
        **STANDARD_TERMS,
    )
    locations = choose_locations(random, location_count=RESIDENT_SPACE_COUNT - 1)
    samples = [
        build_space_sample(
            random,
            owner=random.choice(residents),
            location=location,
            **({} if index % STANDARD_TERMS_INTERVAL else STANDARD_TERMS),
        )
        for index, location in enumerate(locations)
    ]
    save_space_samples([central_sample, *samples])


def seed_owner_spaces() -> None:
    owner = User.objects.get(phone=OWNER_PHONE)
    if owner.spaces.exists():
        return
    random = Random("owner spaces")
    locations = choose_locations(random, location_count=len(OWNER_SPACES))
    # My spaces lists the newest first, so the published ones are created last.
    samples = [
        build_space_sample(random, owner=owner, location=location, **overrides)
        for location, overrides in zip(locations, reversed(OWNER_SPACES), strict=True)
    ]
    save_space_samples(samples)
