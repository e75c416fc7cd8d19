from django.utils import timezone

from dvorik.common.compiled_queries import CompiledQuery
from dvorik.common.models import RateLimitCounter


@CompiledQuery
def select_keys(*, low, high):
    counters = RateLimitCounter.objects.filter(hit_count__gte=low, hit_count__lte=high)
    return counters.exclude(key="excluded").values("key")


def create_counter(key, hit_count):
    RateLimitCounter.objects.create(key=key, hit_count=hit_count, expires_at=timezone.now())


def list_keys(**values):
    return [row.key for row in RateLimitCounter.objects.filter(key__in=select_keys.bind(**values))]


def test_each_use_binds_its_own_values():
    create_counter("few", 1)
    create_counter("many", 9)

    assert (list_keys(low=0, high=5), list_keys(high=10, low=5)) == (["few"], ["many"])


def test_constant_parameters_are_kept():
    create_counter("excluded", 1)

    assert list_keys(low=0, high=5) == []


def test_later_use_sees_a_new_row():
    list_keys(low=0, high=5)

    create_counter("new", 1)

    assert list_keys(low=0, high=5) == ["new"]
