from unittest.mock import Mock

import pytest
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


@CompiledQuery
def select_keys_by_count(*, hit_counts):
    counters = RateLimitCounter.objects.order_by("key").values("key")
    return counters if hit_counts is None else counters.filter(hit_count__in=hit_counts)


@pytest.mark.parametrize(
    ("hit_counts", "expected_rows"),
    [(None, [("few",), ("many",)]), ((9,), [("many",)]), ((1, 9), [("few",), ("many",)]), ((), [])],
)
def test_each_shape_of_arguments_has_its_own_statement(hit_counts, expected_rows):
    create_counter("few", 1)
    create_counter("many", 9)
    select_keys_by_count.fetch_rows(hit_counts=(1,))

    assert select_keys_by_count.fetch_rows(hit_counts=hit_counts) == expected_rows


def test_queryset_is_built_once_for_one_shape():
    build_queryset = Mock(side_effect=lambda key: RateLimitCounter.objects.filter(key=key))
    query = CompiledQuery(build_queryset)

    query.fetch_rows(key="first")
    query.fetch_rows(key="second")

    assert build_queryset.call_count == 1


def test_subquery_receives_the_values_of_its_outer_query():
    create_counter("few", 1)
    create_counter("many", 9)

    @CompiledQuery
    def select_counts(*, high, low):
        keys = select_keys.bind(low=low, high=high)
        return RateLimitCounter.objects.filter(key__in=keys).values("hit_count")

    assert select_counts.fetch_rows(high=10, low=5) == [(9,)]


def test_branching_on_a_value_is_refused():
    @CompiledQuery
    def select_counters(*, hit_count):
        counters = RateLimitCounter.objects.all()
        return counters.filter(hit_count=hit_count) if hit_count else counters

    with pytest.raises(TypeError):
        select_counters.fetch_rows(hit_count=0)
