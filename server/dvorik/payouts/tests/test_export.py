import codecs
import csv
from datetime import timedelta
from io import StringIO

import pytest
from asgiref.sync import async_to_sync
from rest_framework.test import APIClient

from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.bookings.services.cancellation import refund_booking
from dvorik.bookings.tests.factories import build_moscow_time
from dvorik.payouts.tests.factories import create_earning
from dvorik.payouts.views import HOURLY_EXPORT_LIMIT


def create_link(owner):
    return create_api_client(owner).post("/owner/earnings/export").json()["url"]


@async_to_sync
async def read_chunks(response):
    return [chunk async for chunk in response.streaming_content]


def download_export(owner):
    return b"".join(read_chunks(APIClient().get(create_link(owner))))


def download_rows(owner):
    text = download_export(owner).decode("utf-16")
    return list(csv.DictReader(StringIO(text), dialect=csv.excel_tab))


def test_row_has_the_space_the_local_period_and_the_amounts(owner):
    booking = create_earning(
        owner, 1_200_00, end=build_moscow_time(12, day=3), space__title="Двор", address="Арбат, 1"
    )
    refund_booking(booking_id=booking.id, amount=200_00)

    (row,) = download_rows(owner)

    assert list(row.values())[1:] == [
        *("Двор", "Арбат, 1", "2027-05-03 10:00", "2027-05-03 12:00"),
        *("1200", "200", "1000", "Released for payout"),
    ]


@pytest.mark.parametrize(
    ("language", "expected_header"),
    [("en", '"Booking ID"\t"Space"\t'), ("ru", '"Номер брони"\t"Место"\t')],
)
def test_file_is_utf_16_with_tabs_in_every_language(language, expected_header):
    content = download_export(UserFactory(language=language))

    assert content.startswith(codecs.BOM_UTF16_LE + expected_header.encode("utf-16-le"))


@pytest.mark.parametrize(("language", "expected"), [("en", '"1200.55"'), ("ru", '"1200,55"')])
def test_kopecks_follow_the_decimal_separator_of_the_owners_language(language, expected):
    owner = UserFactory(language=language)
    create_earning(owner, 1_200_55)

    assert expected in download_export(owner).decode("utf-16")


def test_text_with_another_separator_is_quoted(owner):
    create_earning(owner, space__title="Bay;=1+1")

    assert '"Bay;=1+1"' in download_export(owner).decode("utf-16")


@pytest.mark.parametrize("title", ["=1+1", "+7 999", "-2", "@SUM(A1)", "\t=1", "007", "1-2"])
def test_text_that_a_spreadsheet_would_interpret_is_escaped(owner, title):
    create_earning(owner, space__title=title, address=title)

    (row,) = download_rows(owner)

    assert row["Space"] == row["Address"] == f"'{title}"


def test_quotes_tabs_and_line_breaks_stay_in_their_cell(owner):
    create_earning(owner, space__title='Bay "A"\t=2\n=1+1')

    assert [row["Space"] for row in download_rows(owner)] == ['Bay "A"\t=2\n=1+1']


def test_export_has_only_the_owners_bookings(owner):
    booking = create_earning(owner)
    create_earning(UserFactory(), driver=owner)

    assert [row["Booking ID"] for row in download_rows(owner)] == [str(booking.id)]


def test_rows_are_streamed_in_batches(monkeypatch, owner):
    monkeypatch.setattr("dvorik.payouts.export.BATCH_SIZE", 2)
    for _ in range(5):
        create_earning(owner)

    chunks = read_chunks(APIClient().get(create_link(owner)))

    assert [chunk.decode("utf-16-le").count("\n") for chunk in chunks] == [1, 2, 2, 1]


def test_link_expires(clock, owner):
    url = create_link(owner)

    clock.shift(timedelta(minutes=5, seconds=1))

    assert APIClient().get(url).status_code == 404


def test_link_stops_working_at_sign_out(owner):
    client = create_api_client(owner)
    url = client.post("/owner/earnings/export").json()["url"]

    client.post("/auth/sign-out")

    assert APIClient().get(url).status_code == 404


def test_altered_link_is_refused(owner):
    assert APIClient().get(create_link(owner) + "x").status_code == 404


def test_downloads_are_rate_limited(owner):
    for _ in range(HOURLY_EXPORT_LIMIT):
        download_export(owner)

    assert APIClient().get(create_link(owner)).status_code == 429
