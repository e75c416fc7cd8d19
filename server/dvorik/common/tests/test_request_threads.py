import asyncio
import threading

from asgiref.sync import sync_to_async

from dvorik.common.request_threads import MAX_IDLE_THREAD_COUNT, ThreadReuseMiddleware


def create_middleware(view):
    async def application(scope, receive, send):
        await sync_to_async(view)()

    return ThreadReuseMiddleware(application)


def send_concurrent_requests(middleware, *, request_count):
    async def send_all():
        await asyncio.gather(*(middleware({}, None, None) for _ in range(request_count)))

    asyncio.run(send_all())


def test_consecutive_requests_share_a_thread():
    threads = []
    middleware = create_middleware(lambda: threads.append(threading.current_thread()))

    send_concurrent_requests(middleware, request_count=1)
    send_concurrent_requests(middleware, request_count=1)

    assert threads[0] is threads[1]


def test_concurrent_requests_get_separate_threads():
    threads = set()
    middleware = create_middleware(lambda: threads.add(threading.current_thread()))

    send_concurrent_requests(middleware, request_count=3)

    assert len(threads) == 3


def test_idle_threads_are_limited_after_a_burst():
    middleware = create_middleware(lambda: None)

    send_concurrent_requests(middleware, request_count=MAX_IDLE_THREAD_COUNT + 5)

    assert len(middleware.idle_executors) == MAX_IDLE_THREAD_COUNT
