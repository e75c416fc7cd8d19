from collections.abc import Callable
from datetime import timedelta

from celery import Task, current_app, shared_task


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
