from django.db import connection

from dvorik.search.bounding_box import BoundingBox

# A skip scan: two probes of the index `space_time_zone` per zone in use. SELECT DISTINCT would
# read every space in the box, and the ORM has no recursive queries.
SELECT_TIME_ZONES = """
    WITH RECURSIVE zone (name) AS (
        SELECT min(time_zone) FROM spaces_space WHERE status = 'approved'
        UNION ALL
        SELECT (
            SELECT min(time_zone) FROM spaces_space WHERE status = 'approved' AND time_zone > name
        )
        FROM zone WHERE name IS NOT NULL
    )
    SELECT name FROM zone, LATERAL (
        SELECT FROM spaces_space
        WHERE status = 'approved' AND time_zone = name
            AND lat BETWEEN %s AND %s AND lon BETWEEN %s AND %s
        ORDER BY lat LIMIT 1
    ) AS first_space
"""


def list_time_zones(bbox: BoundingBox) -> list[str]:
    """Return the zones of approved spaces in `bbox`; across the antimeridian, at its latitudes."""
    west, east = (-180, 180) if bbox.crosses_antimeridian else (bbox.west, bbox.east)
    with connection.cursor() as cursor:
        cursor.execute(SELECT_TIME_ZONES, [bbox.south, bbox.north, west, east])
        return [name for (name,) in cursor]
