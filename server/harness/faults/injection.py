import asyncio
import random
from collections import Counter
from collections.abc import Callable
from contextlib import suppress
from itertools import cycle

from harness.processes import Process
from harness.topology import Topology

FAULT_INTERVAL_SECONDS = 15
PROVIDER_TIMEOUT_PROBABILITY = 0.05


def restart_process(process: Process, *, stop: Callable[[Process], None]) -> None:
    stop(process)
    process.start()
    process.wait_until_ready()


def build_faults(topology: Topology) -> dict[str, Callable[[], None]]:
    return {
        "database connections dropped": topology.drop_database_connections,
        "API process killed": lambda: restart_process(
            random.choice(topology.api_servers), stop=Process.kill
        ),
        "Redis killed": lambda: restart_process(topology.redis, stop=Process.kill),
        "worker killed": lambda: restart_process(
            random.choice(topology.workers), stop=Process.kill
        ),
    }


async def inject_faults(topology: Topology, *, is_finished: asyncio.Event) -> Counter[str]:
    """Inject each fault in turn until `is_finished`, and return how often each occurred."""
    fault_counts: Counter[str] = Counter()
    topology.set_timeout_probability(PROVIDER_TIMEOUT_PROBABILITY)
    for name, inject_fault in cycle(build_faults(topology).items()):
        with suppress(TimeoutError):
            await asyncio.wait_for(is_finished.wait(), FAULT_INTERVAL_SECONDS)
            break
        await asyncio.to_thread(inject_fault)
        fault_counts[name] += 1
    topology.set_timeout_probability(0)
    return fault_counts
