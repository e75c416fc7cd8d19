from contextlib import contextmanager

import psycopg
from celery import Celery

from harness.faults.injection import restart_process
from harness.locations import DATABASE_URL
from harness.processes import Process, wait_until

# More than the workers' slots and fewer than their prefetch limits, so that they keep polling.
TASK_COUNT = 7
SELECT_BLOCKED_LOCKS = """
    SELECT FROM pg_locks WHERE NOT granted AND relation = 'common_ratelimitcounter'::regclass
"""


def count_answering_workers(celery_app):
    # A pooled connection would not survive the restart of Redis.
    with celery_app.connection_for_write() as connection:
        return len(celery_app.control.ping(connection=connection))


def wait_for_workers(topology, celery_app):
    # is_ready() raises for a process that has exited.
    wait_until(
        lambda: (
            all(worker.is_ready() for worker in topology.workers)
            and count_answering_workers(celery_app) == len(topology.workers)
        ),
        description="every worker answers",
    )


@contextmanager
def occupy_workers(celery_app):
    """Block the workers on a table lock, with further tasks prefetched behind it."""
    with psycopg.connect(DATABASE_URL) as connection:
        connection.execute("LOCK common_ratelimitcounter")
        for _ in range(TASK_COUNT):
            celery_app.send_task("dvorik.common.tasks.delete_expired_rate_limit_counters")
        wait_until(
            lambda: connection.execute(SELECT_BLOCKED_LOCKS).rowcount > 1,
            description="tasks are blocked",
        )
        yield


def test_busy_workers_reconnect_after_redis_is_killed(topology):
    celery_app = Celery(broker=topology.environment["CELERY_BROKER_URL"], set_as_current=False)
    wait_for_workers(topology, celery_app)

    with occupy_workers(celery_app):
        restart_process(topology.redis, stop=Process.kill)

    wait_for_workers(topology, celery_app)
