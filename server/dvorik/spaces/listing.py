"""The parts of a listing, grouped by how an edit of a published space is moderated."""

from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from tzfpy import get_tz

from dvorik.spaces.models import (
    ContentChange,
    Space,
    SpaceDocument,
    SpacePhoto,
    SpaceRevision,
)
from dvorik.spaces.weekly_schedule import WeeklyRule


class Location(NamedTuple):
    address: str
    lat: float
    lon: float


class Terms(NamedTuple):
    """Values that change only after approval."""

    location: Location
    price_per_hour: int
    price_per_day: int | None
    document_ids: frozenset[UUID]


class Content(NamedTuple):
    """Values that change at once and are reviewed afterwards."""

    title: str
    rules: str
    photo_ids: tuple[UUID, ...]


class Attributes(NamedTuple):
    """Values that change at once without a review. The names are those of `Space` fields."""

    type: str
    ev_charging: bool
    max_height_cm: int | None
    length_cm: int | None
    width_cm: int | None
    instant_booking: bool
    access_info: str


@dataclass(frozen=True)
class Listing:
    terms: Terms
    content: Content
    attributes: Attributes
    availability: list[WeeklyRule]


def read_location(source: Space | SpaceRevision) -> Location:
    return Location(address=source.address, lat=source.lat, lon=source.lon)


def read_terms(source: Space | SpaceRevision) -> Terms:
    return Terms(
        location=read_location(source),
        price_per_hour=source.price_per_hour,
        price_per_day=source.price_per_day,
        document_ids=frozenset(source.documents.values_list("upload_id", flat=True)),
    )


def read_content(space: Space) -> Content:
    photo_ids = tuple(space.photos.values_list("upload_id", flat=True))
    return Content(title=space.title, rules=space.rules, photo_ids=photo_ids)


def read_previous_content(change: ContentChange) -> Content:
    photo_ids = tuple(change.previous_photos.values_list("upload_id", flat=True))
    return Content(title=change.previous_title, rules=change.previous_rules, photo_ids=photo_ids)


def write_terms(*, space: Space, terms: Terms) -> None:
    """Save `space` with `terms` and the time zone of their coordinates."""
    space.address, space.lat, space.lon = terms.location
    space.time_zone = get_tz(space.lon, space.lat)
    space.price_per_hour = terms.price_per_hour
    space.price_per_day = terms.price_per_day
    space.save()
    space.documents.all().delete()
    SpaceDocument.objects.bulk_create(
        SpaceDocument(space=space, upload_id=upload_id) for upload_id in terms.document_ids
    )


def write_content(*, space: Space, content: Content) -> None:
    space.title = content.title
    space.rules = content.rules
    space.save()
    space.photos.all().delete()
    SpacePhoto.objects.bulk_create(
        SpacePhoto(space=space, upload_id=upload_id, order=order)
        for order, upload_id in enumerate(content.photo_ids)
    )
