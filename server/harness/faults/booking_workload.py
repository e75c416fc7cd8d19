"""Drivers who compete for the same hours of a few spaces, then pay, cancel or abandon."""

import asyncio
import random
import uuid
from collections import Counter
from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from typing import Any

from harness.faults.client import ApiResponse, RetryingClient

DRIVER_COUNT = 200
INSTANT_SPACE_COUNT = 16
REQUEST_SPACE_COUNT = 4
PRICE_PER_HOUR = 100_00
# The contested hours advance by one after this many attempts, so free hours keep appearing.
ATTEMPTS_PER_HOUR = 350
MAX_WEBHOOK_DELAY_SECONDS = 20
CITY_BOX = "71.2,51.0,71.7,51.3"


class BookingWorkload:
    def __init__(self, client: RetryingClient, *, tasks: asyncio.TaskGroup) -> None:
        self.client = client
        self.tasks = tasks
        # More than 24 h ahead, so that every cancellation is refunded in full.
        self.first_start = datetime.now(UTC) + timedelta(days=2)
        self.driver_tokens: list[str] = []
        self.owner_tokens_by_space_id: dict[str, str] = {}
        # Each attempt stores its idempotency key as the booking's note.
        self.acknowledged_notes: list[str] = []
        self.outcome_counts: Counter[str] = Counter()
        self.webhook_counts: Counter[str] = Counter()

    async def create_users_and_spaces(self) -> None:
        for _ in range(DRIVER_COUNT):
            driver = await self.client.fetch_json("POST", "/dev/users")
            self.driver_tokens.append(driver["token"])
        for is_instant in [True] * INSTANT_SPACE_COUNT + [False] * REQUEST_SPACE_COUNT:
            owner = await self.client.fetch_json("POST", "/dev/users")
            fields = {
                "ownerId": owner["user"]["id"],
                "pricePerHour": PRICE_PER_HOUR,
                "instantBooking": is_instant,
            }
            space = await self.client.fetch_json("POST", "/dev/spaces", json=fields)
            self.owner_tokens_by_space_id[space["id"]] = owner["token"]

    async def run_attempts(self, attempt_indexes: Iterator[int]) -> None:
        for attempt_index in attempt_indexes:
            token = random.choice(self.driver_tokens)
            start_hour = attempt_index // ATTEMPTS_PER_HOUR + random.randint(0, 2)
            start = self.first_start + timedelta(hours=start_hour)
            hour_count = random.randint(1, 3)
            end = start + timedelta(hours=hour_count)
            period = {"start": start.isoformat(), "end": end.isoformat()}

            if random.random() < 0.1:
                query = {"bbox": CITY_BOX, **period}
                await self.client.fetch_json("GET", "/spaces", token=token, params=query)
            space_id = random.choice(list(self.owner_tokens_by_space_id))
            fields = {**period, "spaceId": space_id, "expectedTotal": hour_count * PRICE_PER_HOUR}
            if booking := await self.create_booking(fields, token=token):
                await self.follow_booking(booking, space_id=space_id, token=token)

    async def create_booking(self, fields: dict[str, Any], *, token: str) -> Any:
        """Return the new booking, or None if it is refused. Some attempts are sent twice."""
        key = uuid.uuid4().hex
        options: dict[str, Any] = {
            "json": {**fields, "plate": "А482КМ797", "note": key},
            "headers": {"Idempotency-Key": key},
        }
        request_count = 2 if random.random() < 0.05 else 1
        responses = await asyncio.gather(
            *(
                self.client.send_request("POST", "/bookings", token=token, **options)
                for _ in range(request_count)
            )
        )
        status, body = min(responses, key=lambda response: response.status)
        self.outcome_counts["created" if status == 201 else body["code"]] += 1
        if status != 201:
            return None
        self.acknowledged_notes.append(key)
        return body

    async def follow_booking(self, booking: Any, *, space_id: str, token: str) -> None:
        path = f"/bookings/{booking['id']}"
        if booking["status"] == "requested":
            owner_token = self.owner_tokens_by_space_id[space_id]
            await self.client.send_request("POST", f"{path}/accept", token=owner_token)

        payment = await self.client.send_request("POST", f"{path}/pay", token=token)
        if payment.status != 200:
            await self.client.send_request("POST", f"{path}/cancel", token=token)
            return
        outcome = "succeeded" if random.random() < 0.9 else "failed"
        await self.charge_checkout(payment, outcome=outcome)

        # These race the webhook, which is already on its way.
        if outcome == "failed" or random.random() < 0.1:
            await self.client.fetch_json("POST", f"/dev{path}/expire")
        elif random.random() < 0.25:
            await self.client.send_request("POST", f"{path}/cancel", token=token)
        elif random.random() < 0.3:
            await self.client.fetch_json("GET", path, token=token)

    async def charge_checkout(self, payment: ApiResponse, *, outcome: str) -> None:
        webhook = await self.client.fetch_json(
            "POST", f"{payment.body['checkoutUrl']}/charge", params={"outcome": outcome}
        )
        delays_by_fault = {
            "delivered": [0.0],
            "duplicated": [0.0, 0.0],
            "delayed": [random.uniform(1, MAX_WEBHOOK_DELAY_SECONDS)],
            "lost": [],
        }
        fault = random.choice(list(delays_by_fault))
        self.webhook_counts[fault] += 1
        for delay_seconds in delays_by_fault[fault]:
            self.tasks.create_task(self.deliver_webhook(webhook, delay_seconds=delay_seconds))

    async def deliver_webhook(self, webhook: Any, *, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.client.fetch_json(
            "POST", "/payments/webhook", data=webhook["body"], headers=webhook["headers"]
        )
