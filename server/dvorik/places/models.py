from django.contrib.postgres.fields import ArrayField
from django.db import models


class PlaceKind(models.TextChoices):
    """In the order in which equally good suggestions are listed."""

    ADDRESS = "address"
    STREET = "street"
    STATION = "station"
    LANDMARK = "landmark"


def format_address(street_name: str, house_number: str) -> str:
    return f"{street_name}, {house_number}"


class Place(models.Model):
    """A street, station or landmark. Every import replaces all rows, so IDs are not stable."""

    kind = models.CharField(max_length=8, choices=PlaceKind)
    name = models.TextField()
    lat = models.FloatField()
    lon = models.FloatField()
    # Derived from `name` by normalize_name().
    words = ArrayField(models.TextField())


class PlaceKey(models.Model):
    """One entry of the search index, from build_index_keys()."""

    place = models.ForeignKey(Place, models.DO_NOTHING, related_name="keys")
    key = models.TextField(db_collation="C")
    # Copied from the place, so that the index alone ranks candidates.
    lat = models.FloatField()
    lon = models.FloatField()

    class Meta:
        indexes = [models.Index(fields=["key"], include=["place", "lat", "lon"], name="place_key")]


class Address(models.Model):
    kind = PlaceKind.ADDRESS

    street = models.ForeignKey(Place, models.DO_NOTHING, related_name="addresses", db_index=False)
    house_number = models.TextField()
    # For the house number "7/5 стр. 2", `base_number` is 7 and `house_key` is "7/5с2".
    base_number = models.PositiveIntegerField()
    house_key = models.TextField()
    lat = models.FloatField()
    lon = models.FloatField()

    class Meta:
        indexes = [
            models.Index(fields=["street", "base_number"], name="address_street_number"),
            models.Index(fields=["lat", "lon"], name="address_location"),
        ]

    @property
    def label(self) -> str:
        return format_address(self.street.name, self.house_number)
