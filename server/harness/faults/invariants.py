"""Compares the server's tables with the provider's records and the clients' acknowledgements.

The queries are plain SQL, so that a fault in the server's code cannot hide in them too.
"""

import time

import psycopg

from harness.locations import DATABASE_URL

RECOVERY_TIMEOUT_SECONDS = 180

# For each checkout: what the provider charged and refunded, and the price of what it paid for.
LEDGER = """
    SELECT
        CASE checkout.status WHEN 'succeeded' THEN checkout.amount ELSE 0 END AS charged,
        (SELECT coalesce(sum(amount), 0) FROM checkout_fakerefund
         WHERE provider_ref = checkout.id::text) AS refunded,
        (SELECT coalesce(sum(booking.total), 0)
         FROM bookings_booking booking JOIN payments_payment payment
             ON payment.id = booking.payment_id
         WHERE payment.provider_ref = checkout.id::text AND booking.status = 'paid') AS booked
    FROM checkout_fakecheckout checkout
"""

# Each query returns one row for each violation.
SAFETY_QUERIES = {
    "overlapping bookings": """
        SELECT FROM bookings_booking a JOIN bookings_booking b
            ON a.space_id = b.space_id AND a.id < b.id AND a.start < b."end" AND b.start < a."end"
        WHERE a.status IN ('awaitingPayment', 'paid') AND b.status IN ('awaitingPayment', 'paid')
    """,
    "charges refunded twice": f"SELECT FROM ({LEDGER}) ledger WHERE refunded > charged",
    "paid bookings without their money": f"""
        SELECT FROM ({LEDGER}) ledger WHERE booked > 0 AND booked > charged - refunded
    """,
    "bookings lost, duplicated or stored after a refusal": """
        SELECT FROM unnest(%(notes)s::text[]) acknowledged (note)
        FULL JOIN (SELECT note, count(*) FROM bookings_booking GROUP BY note) stored USING (note)
        WHERE acknowledged.note IS NULL OR stored.count IS DISTINCT FROM 1
    """,
    "acknowledged messages not stored once": """
        SELECT FROM unnest(%(texts)s::text[]) acknowledged (text)
        LEFT JOIN (SELECT text, count(*) FROM chat_message GROUP BY text) stored USING (text)
        WHERE stored.count IS DISTINCT FROM 1
    """,
}
# These hold once the workers have caught up.
RECOVERY_QUERIES = {
    "charges that are neither a paid booking nor refunded": f"""
        SELECT FROM ({LEDGER}) ledger WHERE charged > booked + refunded
    """,
    "pending refunds": "SELECT FROM payments_refund WHERE status = 'pending'",
    "unsent pushes": "SELECT FROM notifications_notification WHERE sent_at IS NULL",
}
RECORD_QUERIES = {
    "charges": "SELECT FROM checkout_fakecheckout WHERE status = 'succeeded'",
    "paid bookings": "SELECT FROM bookings_booking WHERE status = 'paid'",
    "refunds": "SELECT FROM checkout_fakerefund",
    "messages": "SELECT FROM chat_message",
}


def count_rows(queries: dict[str, str], **parameters: list[str]) -> dict[str, int]:
    with psycopg.connect(DATABASE_URL) as connection:
        return {
            name: connection.execute(query, parameters).rowcount for name, query in queries.items()
        }


def skip_retry_delays() -> None:
    """Make every retry due now: a refund that timed out three times would wait 4 minutes."""
    with psycopg.connect(DATABASE_URL, autocommit=True) as connection:
        connection.execute(
            "UPDATE payments_refund SET next_attempt_at = now() WHERE status = 'pending'"
        )
        connection.execute(
            "UPDATE notifications_notification SET next_attempt_at = least(next_attempt_at, now())"
            " WHERE sent_at IS NULL"
        )


def count_violations(*, notes: list[str], texts: list[str]) -> dict[str, int]:
    """Give the workers `RECOVERY_TIMEOUT_SECONDS` to catch up, then check every invariant."""
    skip_retry_delays()
    deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
    while any(count_rows(RECOVERY_QUERIES).values()) and time.monotonic() < deadline:
        time.sleep(2)
    return count_rows(SAFETY_QUERIES | RECOVERY_QUERIES, notes=notes, texts=texts)
