from datetime import time

import factory

from dvorik.accounts.tests.factories import UserFactory
from dvorik.spaces.listing import Attributes, Listing, read_content, read_terms
from dvorik.spaces.models import Space, SpaceDocument, SpacePhoto, SpaceStatus, SpaceType
from dvorik.spaces.services.editing import update_space
from dvorik.spaces.weekly_schedule import WeeklyRule, replace_availability_rules
from dvorik.uploads.tests.factories import DocumentFactory, UploadFactory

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


class SpaceDocumentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SpaceDocument

    space = factory.SubFactory(SpaceFactory)
    upload = factory.SubFactory(DocumentFactory, owner=factory.SelfAttribute("..space.owner"))


def create_complete_space(**fields):
    """Return a space with one photo and one document."""
    space = SpaceFactory(**fields)
    SpacePhotoFactory(space=space)
    SpaceDocumentFactory(space=space)
    return space


def edit_listing(space, *, terms=None, content=None):
    """Resubmit `space` with the given `Terms` and `Content` fields replaced."""
    space.refresh_from_db()
    listing = Listing(
        terms=read_terms(space)._replace(**(terms or {})),
        content=read_content(space)._replace(**(content or {})),
        attributes=Attributes(*(getattr(space, name) for name in Attributes._fields)),
        availability=ALWAYS_OPEN,
    )
    update_space(space=space, listing=listing)


def create_revision(space, **terms):
    edit_listing(space, terms=terms or {"price_per_hour": 150_00})
    return space.current_revision


def create_content_change(space, **content):
    edit_listing(space, content=content or {"title": "Changed title"})
    return space.current_content_change
