from dvorik.places.geometry import Point
from dvorik.places.models import PlaceKind
from dvorik.places.osm_reader import PlaceRecord

CENTER = Point(55.75, 37.61)


def build_record(name, house_number=None, *, kind=PlaceKind.STREET, point=CENTER):
    return PlaceRecord(kind, name, house_number, point)
