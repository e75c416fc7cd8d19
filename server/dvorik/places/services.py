from collections.abc import Iterable
from functools import lru_cache

from django.db import connection, transaction
from django.db.backends.utils import CursorWrapper

from dvorik.places.matching import build_index_keys
from dvorik.places.models import Place
from dvorik.places.normalization import normalize_name, parse_house, split_tokens
from dvorik.places.osm_reader import PlaceRecord

BATCH_SIZE = 2000

# TRUNCATE would block searches until the commit.
DELETE_ALL_ROWS = """
    DELETE FROM places_address; DELETE FROM places_placekey; DELETE FROM places_place
"""
CREATE_STAGING_TABLE = """
    CREATE TEMPORARY TABLE staged_place (
        kind text, name text, lat float8, lon float8,
        house_number text, base_number integer, house_key text
    )
"""
# Of all records of one name, the one nearest to their mean; a street's own ways before its houses.
SELECT_DISTINCT_PLACES = """
    SELECT DISTINCT ON (kind, name) kind, name, lat, lon
    FROM staged_place
    WINDOW same_name AS (PARTITION BY kind, name)
    ORDER BY kind, name, house_key IS NOT NULL,
        (lat - avg(lat) OVER same_name) ^ 2 + (lon - avg(lon) OVER same_name) ^ 2
"""
# A building and the shops in it repeat an address. Equal addresses in different cells of 0.1
# degrees are kept apart, because districts and suburbs reuse street names.
INSERT_ADDRESSES = """
    INSERT INTO places_address (street_id, house_number, base_number, house_key, lat, lon)
    SELECT street.id, min(house_number), base_number, house_key, avg(staged.lat), avg(staged.lon)
    FROM staged_place AS staged JOIN places_place AS street USING (kind, name)
    WHERE house_key IS NOT NULL
    GROUP BY street.id, base_number, house_key, round(staged.lat * 10), round(staged.lon * 10)
"""


class EmptyImportError(Exception):
    pass


@lru_cache(maxsize=8192)
def build_house_columns(house_number: str | None) -> tuple[int, str] | tuple[None, None]:
    """Return `base_number` and `house_key`. Most streets repeat the same few house numbers."""
    house = parse_house(split_tokens(house_number)) if house_number else None
    return (house.base_number, house.key) if house else (None, None)


def stage_records(cursor: CursorWrapper, records: Iterable[PlaceRecord]) -> None:
    cursor.execute(CREATE_STAGING_TABLE)
    with cursor.copy("COPY staged_place FROM STDIN") as copy:
        for kind, name, house_number, point in records:
            house_columns = build_house_columns(house_number)
            copy.write_row((kind.value, name, *point, house_number, *house_columns))


def insert_place_keys(cursor: CursorWrapper, places: Iterable[Place]) -> None:
    with cursor.copy("COPY places_placekey (place_id, key, lat, lon) FROM STDIN") as copy:
        for place in places:
            for key in build_index_keys(place.words):
                copy.write_row((place.id, key, place.lat, place.lon))


def insert_staged_places(cursor: CursorWrapper) -> None:
    with connection.chunked_cursor() as staged_places:
        staged_places.execute(SELECT_DISTINCT_PLACES)
        while rows := staged_places.fetchmany(BATCH_SIZE):
            places = Place.objects.bulk_create(
                Place(kind=kind, name=name, lat=lat, lon=lon, words=normalize_name(name))
                for kind, name, lat, lon in rows
            )
            insert_place_keys(cursor, places)


@transaction.atomic
def replace_places(*, records: Iterable[PlaceRecord]) -> None:
    """Replace all places and addresses. Searches read the previous rows until the commit."""
    with connection.cursor() as cursor:
        # EXCLUSIVE mode makes a concurrent import wait and still permits reads.
        cursor.execute("LOCK TABLE places_place IN EXCLUSIVE MODE")
        stage_records(cursor, records)
        cursor.execute(DELETE_ALL_ROWS)
        insert_staged_places(cursor)
        if not Place.objects.exists():
            raise EmptyImportError("The extract has no streets, addresses, stations or landmarks")
        cursor.execute("ANALYZE staged_place, places_place")
        cursor.execute(INSERT_ADDRESSES)
        cursor.execute("DROP TABLE staged_place; ANALYZE places_address, places_placekey")
