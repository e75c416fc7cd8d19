from collections.abc import Iterable

from django.db import connection, transaction
from django.db.backends.utils import CursorWrapper

from dvorik.places.matching import build_index_keys
from dvorik.places.models import Place
from dvorik.places.normalization import normalize_name, parse_house, split_tokens
from dvorik.places.osm_reader import PlaceRecord

BATCH_SIZE = 2000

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


def stage_records(cursor: CursorWrapper, records: Iterable[PlaceRecord]) -> None:
    cursor.execute(CREATE_STAGING_TABLE)
    with cursor.copy("COPY staged_place FROM STDIN") as copy:
        for kind, name, house_number, point in records:
            house = parse_house(split_tokens(house_number)) if house_number else None
            copy.write_row((kind.value, name, *point, house_number, *(house or (None, None))))


def build_place(kind: str, name: str, lat: float, lon: float) -> Place:
    words = normalize_name(name)
    return Place(
        kind=kind, name=name, lat=lat, lon=lon, words=words, index_keys=build_index_keys(words)
    )


def insert_staged_places() -> None:
    with connection.chunked_cursor() as cursor:
        cursor.execute(SELECT_DISTINCT_PLACES)
        while rows := cursor.fetchmany(BATCH_SIZE):
            Place.objects.bulk_create(build_place(*row) for row in rows)


@transaction.atomic
def replace_places(*, records: Iterable[PlaceRecord]) -> None:
    """Replace all places and addresses. Searches read the previous rows until the commit."""
    with connection.cursor() as cursor:
        # EXCLUSIVE mode makes a concurrent import wait and still permits reads.
        cursor.execute("LOCK TABLE places_place, places_address IN EXCLUSIVE MODE")
        stage_records(cursor, records)
        cursor.execute("DELETE FROM places_address; DELETE FROM places_place")
        insert_staged_places()
        if not Place.objects.exists():
            raise EmptyImportError("The extract has no streets, addresses, stations or landmarks")
        cursor.execute("ANALYZE staged_place, places_place")
        cursor.execute(INSERT_ADDRESSES)
        cursor.execute("DROP TABLE staged_place; ANALYZE places_address")
