from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

from celery import Task, current_app, shared_task
from django.db import transaction
from django.db.models import Model, QuerySet
from django.utils import timezone

ModelT = TypeVar("ModelT", bound=Model)


def register_periodic_task(
    *, interval: timedelta
) -> Callable[[Callable[[], None]], "Task[[], None]"]:
    """Make the decorated function a Celery task that beat queues every `interval`.

    The function must be idempotent: it can run twice, and on two workers at once.
    """

    def register(function: Callable[[], None]) -> "Task[[], None]":
        task = shared_task(function)
        # A run that is still queued when the next one is due expires, so no backlog builds up.
        seconds = interval.total_seconds()
        current_app.add_periodic_task(seconds, task.s(), name=task.name, expires=seconds)
        return task

    return register


@transaction.atomic
def claim_due_row(rows: QuerySet[ModelT], *, retry_delay: timedelta) -> ModelT | None:
    """Return the row with the earliest past `next_attempt_at`, and postpone that by `retry_delay`.

    No other worker takes the row meanwhile, and it is retried if this one fails or is killed.
    """
    now = timezone.now()
    due_rows = rows.filter(next_attempt_at__lte=now).order_by("next_attempt_at")
    row = due_rows.select_for_update(skip_locked=True).first()
    if row is not None:
        rows.filter(pk=row.pk).update(next_attempt_at=now + retry_delay)
    return row
