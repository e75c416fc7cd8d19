import asyncio
from collections import Counter
from typing import Any, NamedTuple

import aiohttp

RETRY_DELAY_SECONDS = 0.3
# A request that has no final answer after this time fails the run.
RETRY_TIMEOUT_SECONDS = 120


class ApiResponse(NamedTuple):
    status: int
    body: Any


class RetryingClient:
    """Repeats a request after a 5xx or a network error, with the same idempotency key."""

    def __init__(self, session: aiohttp.ClientSession) -> None:
        self.session = session
        self.status_counts: Counter[str] = Counter()

    async def send_request(
        self, method: str, url: str, *, token: str | None = None, **options: Any
    ) -> ApiResponse:
        if token:
            options["headers"] = {**options.get("headers", {}), "Authorization": f"Bearer {token}"}
        async with asyncio.timeout(RETRY_TIMEOUT_SECONDS):
            while True:
                try:
                    async with self.session.request(method, url, **options) as response:
                        self.status_counts[str(response.status)] += 1
                        if response.status < 500:
                            body = await response.json(content_type=None)
                            return ApiResponse(response.status, body)
                except aiohttp.ClientError:
                    self.status_counts["network error"] += 1
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def fetch_json(self, method: str, url: str, **options: Any) -> Any:
        """Return the body of a request that the server must not refuse."""
        response = await self.send_request(method, url, **options)
        if response.status >= 300:
            raise RuntimeError(f"{method} {url} returned {response}")
        return response.body
