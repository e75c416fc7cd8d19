import asyncio

from dvorik.chat.sockets import MAX_PENDING_EVENT_COUNT, acquire_event_lock
from dvorik.common.errors import RateLimitedError


def run_events(session, *, event_count):
    """Start the events at once and return the index or the error of each."""

    async def handle_event(index):
        async with acquire_event_lock(session):
            await asyncio.to_thread(int)
            return index

    async def gather_events():
        return await asyncio.gather(*map(handle_event, range(event_count)), return_exceptions=True)

    return asyncio.run(gather_events())


def test_only_the_event_past_the_queue_limit_is_refused():
    *results, last_result = run_events({}, event_count=MAX_PENDING_EVENT_COUNT + 1)

    assert results == list(range(MAX_PENDING_EVENT_COUNT))
    assert isinstance(last_result, RateLimitedError)


def test_finished_events_leave_the_queue():
    session = {}
    run_events(session, event_count=MAX_PENDING_EVENT_COUNT)

    assert run_events(session, event_count=1) == [0]
