"""Runs a mixed workload against the production topology under faults, and checks invariants."""

import argparse
import asyncio
import ssl
import sys
import time
from collections.abc import Mapping
from itertools import takewhile

import aiohttp

from harness.faults.booking_workload import BookingWorkload
from harness.faults.chat_workload import ChatWorkload
from harness.faults.client import RetryingClient
from harness.faults.injection import inject_faults
from harness.faults.invariants import RECORD_QUERIES, count_rows, count_violations
from harness.locations import LOG_DIRECTORY, PUBLIC_URL
from harness.topology import Topology, run_topology

BOOKING_CLIENT_COUNT = 20
CHAT_CLIENT_COUNT = 4


def print_counts(title: str, counts: Mapping[str, int]) -> None:
    print(title, *(f"{count:>8}  {name}" for name, count in sorted(counts.items())), sep="\n")


async def run_workload(
    topology: Topology, client: RetryingClient, *, attempt_count: int, max_seconds: int
) -> tuple[BookingWorkload, ChatWorkload]:
    is_finished = asyncio.Event()
    async with asyncio.TaskGroup() as tasks:
        bookings, chat = BookingWorkload(client, tasks=tasks), ChatWorkload(client)
        await bookings.create_users_and_spaces()

        started_at = time.monotonic()
        attempt_indexes = takewhile(
            lambda _: time.monotonic() < started_at + max_seconds, range(attempt_count)
        )
        injection = tasks.create_task(inject_faults(topology, is_finished=is_finished))
        space_ids = list(bookings.owner_tokens_by_space_id)[:CHAT_CLIENT_COUNT]
        for token, space_id in zip(bookings.driver_tokens, space_ids, strict=False):
            tasks.create_task(
                chat.send_messages(token=token, space_id=space_id, is_finished=is_finished)
            )
        await asyncio.gather(
            *(bookings.run_attempts(attempt_indexes) for _ in range(BOOKING_CLIENT_COUNT))
        )
        is_finished.set()
        duration_seconds = time.monotonic() - started_at

    title = f"{bookings.outcome_counts.total()} booking attempts in {duration_seconds:.0f} s"
    print_counts(title, bookings.outcome_counts)
    print_counts("Faults", injection.result())
    print_counts("Webhooks", bookings.webhook_counts)
    print_counts("Responses", client.status_counts)
    return bookings, chat


async def measure_violations(topology: Topology, **limits: int) -> dict[str, int]:
    ssl_context = ssl.create_default_context(cafile=topology.certificate_file)
    connector = aiohttp.TCPConnector(ssl=ssl_context)
    async with aiohttp.ClientSession(PUBLIC_URL, connector=connector) as session:
        client = RetryingClient(session)
        bookings, chat = await run_workload(topology, client, **limits)

    recovery_started_at = time.monotonic()
    violation_counts = count_violations(
        notes=bookings.acknowledged_notes, texts=chat.acknowledged_texts
    )
    recovery_seconds = time.monotonic() - recovery_started_at
    record_counts = count_rows(RECORD_QUERIES)
    print_counts(f"Records after {recovery_seconds:.0f} s of recovery", record_counts)
    return {
        **violation_counts,
        "attempts not made in time": limits["attempt_count"] - bookings.outcome_counts.total(),
        "kinds of record that never occurred": list(record_counts.values()).count(0),
        "responses with status 500": client.status_counts["500"],
        "processes that exited by themselves": sum(
            process.child.poll() is not None for process in topology.server_processes
        ),
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--attempt-count", type=int, default=10_000)
    parser.add_argument("--max-seconds", type=int, default=1_800, help="fails a slower run")
    limits = vars(parser.parse_args())

    with run_topology() as topology:
        violation_counts = asyncio.run(measure_violations(topology, **limits))
    print_counts("Violations", violation_counts)
    if any(violation_counts.values()):
        sys.exit(f"An invariant is violated. The logs are in {LOG_DIRECTORY}.")


if __name__ == "__main__":
    main()
