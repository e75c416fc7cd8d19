import re
from typing import Any

from rest_framework import serializers

PLATE_MAX_LENGTH = 12

LATIN_TO_CYRILLIC = str.maketrans("ABEKMHOPCTYX", "АВЕКМНОРСТУХ")
RUSSIAN_PLATE_PATTERN = re.compile(r"[АВЕКМНОРСТУХ][0-9]{3}[АВЕКМНОРСТУХ]{2}[0-9]{2,3}")
PLATE_PATTERN = re.compile(rf"(?=.{{2,{PLATE_MAX_LENGTH}}}$)[^\W_]+(-[^\W_]+)*")


def normalize_plate(plate: str) -> str:
    """Return `plate` in upper case without whitespace, and in Cyrillic if it is Russian."""
    compact_plate = "".join(plate.upper().split())
    russian_plate = compact_plate.removesuffix("RUS").replace("-", "").translate(LATIN_TO_CYRILLIC)
    return russian_plate if RUSSIAN_PLATE_PATTERN.fullmatch(russian_plate) else compact_plate


class PlateField(serializers.CharField):
    """Accepts a plate of any country as typed and returns it normalized."""

    default_error_messages = {
        "invalid_plate": f"The plate must have 2 to {PLATE_MAX_LENGTH} letters and digits."
    }

    def to_internal_value(self, data: Any) -> str:
        plate = normalize_plate(super().to_internal_value(data))
        if not PLATE_PATTERN.fullmatch(plate):
            self.fail("invalid_plate")
        return plate
