import asyncio

from dvorik.common.body_size import BodySizeLimitMiddleware


async def read_body_and_respond(scope, receive, send):
    message = await receive()
    while message.get("more_body"):
        message = await receive()
    if message["type"] == "http.request":
        await send({"type": "http.response.start", "status": 200})


def send_request(*, path="/bookings", chunks=(), headers=()):
    """Return the response status and the count of chunks that were never read."""
    messages = [{"type": "http.request", "body": chunk, "more_body": True} for chunk in chunks]
    messages.append({"type": "http.request"})
    responses = []

    async def receive():
        return messages.pop(0)

    async def send(message):
        responses.append(message)

    middleware = BodySizeLimitMiddleware(
        read_body_and_respond, default_limit=10, limits_by_path={"/media": 100}
    )
    asyncio.run(middleware({"type": "http", "path": path, "headers": headers}, receive, send))
    return responses[0]["status"], len(messages[:-1])


def test_declared_oversize_body_is_refused_unread():
    assert send_request(chunks=[b"x" * 11], headers=[(b"content-length", b"11")]) == (413, 1)


def test_chunked_body_is_refused_at_the_chunk_that_exceeds_the_limit():
    assert send_request(chunks=[b"x" * 6] * 5) == (413, 3)


def test_path_with_its_own_limit_accepts_a_larger_body():
    assert send_request(path="/media", chunks=[b"x" * 100]) == (200, 0)
