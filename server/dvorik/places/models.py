from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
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
    # Both are derived from `name`, by normalize_name() and build_index_keys().
    words = ArrayField(models.TextField())
    index_keys = ArrayField(models.TextField())

    class Meta:
        indexes = [GinIndex(fields=["index_keys"], name="place_index_keys", fastupdate=False)]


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
