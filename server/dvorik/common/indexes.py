from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db.models.functions import Upper


def build_text_search_index(*field_names: str, name: str) -> GinIndex:
    """Return a trigram index for `icontains`, which compares `field_names` in upper case."""
    expressions = [OpClass(Upper(field_name), name="gin_trgm_ops") for field_name in field_names]
    # With `fastupdate`, every search also scans the list of entries that are not merged yet.
    return GinIndex(*expressions, fastupdate=False, name=name)
