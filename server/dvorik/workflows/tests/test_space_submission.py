import uuid
from functools import partial

import pytest

from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.common.tests.concurrency import run_concurrently
from dvorik.spaces.models import Space
from dvorik.spaces.services import editing
from dvorik.spaces.tests.factories import SpaceFactory
from dvorik.uploads.tests.factories import DocumentFactory, UploadFactory
from dvorik.workflows.tests.listing_requests import build_listing_body
from dvorik.workflows.views import owned_spaces

IDEMPOTENCY_HEADERS = {"Idempotency-Key": str(uuid.uuid4())}
MONDAY_RULE = {"weekday": 0, "from": "08:00", "to": "19:00"}


@pytest.fixture
def owner():
    return UserFactory()


def submit_listing(owner, *, headers=None, **overrides):
    body = build_listing_body(owner, **overrides)
    return create_api_client(owner).post("/me/spaces", body, headers=headers)


def test_submitted_space_is_pending(owner):
    response = submit_listing(owner)

    assert (response.status_code, response.json()["status"]) == (201, "pending")


def test_owner_reads_back_what_they_submitted(owner):
    body = build_listing_body(owner, lengthCm=500, rules="No trailers", evCharging=True)

    space = create_api_client(owner).post("/me/spaces", body).json()

    space["availability"] = [
        {name: rule[name] for name in MONDAY_RULE} for rule in space["availability"]
    ]
    space["photoIds"] = [photo["id"] for photo in space["photos"]]
    space["documentIds"] = [document["id"] for document in space["documents"]]
    assert {name: space[name] for name in body} == body


@pytest.mark.parametrize(
    ("lat", "lon", "expected_time_zone"),
    [(55.758, 37.612, "Europe/Moscow"), (52.52, 13.40, "Europe/Berlin"), (0, 0, "Etc/GMT")],
)
def test_time_zone_follows_the_coordinates(owner, lat, lon, expected_time_zone):
    assert submit_listing(owner, lat=lat, lon=lon).json()["timeZone"] == expected_time_zone


def test_repeated_submission_updates_the_same_space(owner):
    submit_listing(owner, headers=IDEMPOTENCY_HEADERS)

    submit_listing(owner, headers=IDEMPOTENCY_HEADERS, title="Corrected title")

    assert Space.objects.get().title == "Corrected title"


def test_idempotency_key_is_scoped_to_the_owner(owner):
    submit_listing(UserFactory(), headers=IDEMPOTENCY_HEADERS)

    submit_listing(owner, headers=IDEMPOTENCY_HEADERS)

    assert Space.objects.count() == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_create_one_space(owner):
    submit = partial(submit_listing, owner, headers=IDEMPOTENCY_HEADERS)

    responses = run_concurrently(submit, submit)

    assert [response.status_code for response in responses] == [201, 201]
    assert Space.objects.count() == 1


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", " "),
        ("title", "x" * 81),
        ("title", "a\0b"),
        ("lat", "NaN"),
        ("lon", 181),
        ("type", "roof"),
        ("maxHeightCm", 2),
        ("pricePerHour", 0),
        ("pricePerHour", 10**30),
        ("pricePerHour", 19.99),
        ("accessInfo", ""),
        ("availability", []),
        ("availability", [MONDAY_RULE] * 29),
        ("availability", [{**MONDAY_RULE, "weekday": 7}]),
        ("availability", [{**MONDAY_RULE, "to": "24:00"}]),
        ("photoIds", []),
        ("photoIds", [str(uuid.uuid4())] * 11),
        ("documentIds", []),
        ("documentIds", [str(uuid.uuid4())] * 6),
    ],
)
def test_invalid_field_is_named(owner, field, value):
    response = submit_listing(owner, **{field: value})

    assert list(response.json()["details"]["fields"]) == [field]


def test_another_users_document_cannot_be_attached(owner):
    document_ids = [str(DocumentFactory().id)]

    error = submit_listing(owner, documentIds=document_ids).json()

    assert (error["code"], error["details"]) == ("upload_not_found", {"uploadIds": document_ids})


def test_expired_photos_and_documents_are_reported_together(owner):
    photo_id, document_id = str(uuid.uuid4()), str(uuid.uuid4())

    error = submit_listing(owner, photoIds=[photo_id], documentIds=[document_id]).json()

    assert error["details"] == {"uploadIds": [photo_id, document_id]}


def test_public_photo_cannot_be_attached_as_a_document(owner):
    response = submit_listing(owner, documentIds=[str(UploadFactory(owner=owner).id)])

    assert response.json()["code"] == "upload_not_found"


def test_space_past_the_owners_limit_is_refused(owner, monkeypatch):
    monkeypatch.setattr(editing, "MAX_SPACES_PER_OWNER", 1)
    SpaceFactory(owner=owner)

    assert submit_listing(owner).json()["code"] == "space_limit_reached"


def test_submission_past_the_hourly_limit_is_refused(owner, monkeypatch):
    monkeypatch.setattr(owned_spaces, "HOURLY_SUBMISSION_LIMIT", 1)
    submit_listing(owner)

    assert submit_listing(owner).json()["code"] == "rate_limited"
