from datetime import time

import factory

from dvorik.accounts.tests.factories import UserFactory
from dvorik.spaces.models import Space, SpacePhoto, SpaceStatus, SpaceType
from dvorik.spaces.weekly_schedule import WeeklyRule, replace_availability_rules
from dvorik.uploads.tests.factories import UploadFactory

ALWAYS_OPEN = [WeeklyRule(weekday, time(0), time(0)) for weekday in range(7)]


class SpaceFactory(factory.django.DjangoModelFactory):
    """An approved, always open space with instant booking. Pass `schedule=` for other hours."""

    class Meta:
        model = Space
        skip_postgeneration_save = True

    owner = factory.SubFactory(UserFactory)
    title = "Courtyard bay"
    address = "Тверская улица, 7"
    lat = 55.7580
    lon = 37.6120
    time_zone = "Europe/Moscow"
    type = SpaceType.OPEN
    price_per_hour = 100_00
    price_per_day = 1_000_00
    instant_booking = True
    access_info = "Gate code 4816"
    status = SpaceStatus.APPROVED

    @factory.post_generation
    def schedule(self, create, rules):
        replace_availability_rules(space=self, rules=ALWAYS_OPEN if rules is None else rules)


class SpacePhotoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SpacePhoto

    space = factory.SubFactory(SpaceFactory)
    upload = factory.SubFactory(UploadFactory, owner=factory.SelfAttribute("..space.owner"))
    order = 0
