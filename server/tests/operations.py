"""One row for each operation of openapi.yaml: who may call it, and a valid request."""

from collections.abc import Callable
from typing import NamedTuple

from django.core.files.uploadedfile import SimpleUploadedFile

from dvorik.accounts.models import CodePurpose
from dvorik.accounts.tests.factories import UserFactory, VehicleFactory
from dvorik.bookings.models import BookingSeries
from dvorik.bookings.models import BookingStatus as Status
from dvorik.spaces.models import SpaceStatus
from dvorik.spaces.tests.factories import create_complete_space
from dvorik.uploads.tests.files import build_image, create_stored_document
from dvorik.workflows.tests.listing_requests import build_listing_body
from tests.scenario import CALLERS, USER_ROLES

EVERYONE, USERS, NOBODY = CALLERS, USER_ROLES, ()
DRIVER, OWNER, PARTIES = ("driver",), ("owner",), ("driver", "owner")
NON_OWNERS = ("driver", "stranger", "staff")

PERIOD = {"start": "2027-05-20T10:00:00+03:00", "end": "2027-05-20T12:00:00+03:00"}
DATES = {"firstDate": "2027-05-20", "lastDate": "2027-05-21"}
POINT = {"lat": 55.758, "lon": 37.612}
BOX = {"bbox": "37.5,55.7,37.7,55.8"}
PLATE = {"plate": "М317ТО799"}
BANK_DETAILS = {
    "recipientName": "Иванов Максим Петрович",
    "bic": "044525225",
    "accountNumber": "40817810899910004312",
}
NEW_PHONE = "+79215550142"


class Operation(NamedTuple):
    permitted_callers: tuple[str, ...]
    # Takes a `Scenario` and returns path, query and body values in one dictionary.
    build_values: Callable = lambda scenario: {}
    # The statuses that differ from 401 without a valid session and 404 with one.
    refusals: dict[str, int] = {}


def use_values(**values):
    return lambda scenario: values


def use_space(**values):
    return lambda scenario: {"spaceId": scenario.space.id, **values}


def use_thread(**values):
    return lambda scenario: {"threadId": scenario.thread.id, **values}


def use_booking(status=Status.PAID, **values):
    return lambda scenario: {"bookingId": scenario.create_booking(status).id, **values}


def use_vehicle(**values):
    return lambda scenario: {"vehicleId": VehicleFactory(user=scenario.driver).id, **values}


def build_series_day(scenario):
    series = BookingSeries.objects.create()
    return {"bookingId": scenario.create_booking(Status.PAID, series=series).id}


def build_paused_space(scenario):
    return {"spaceId": create_complete_space(owner=scenario.owner, status=SpaceStatus.PAUSED).id}


def build_listing_edit(scenario):
    return {"spaceId": scenario.space.id, **build_listing_body(scenario.user)}


def build_upload(scenario):
    return {"purpose": "avatar", "file": SimpleUploadedFile("avatar.jpg", build_image())}


def build_sign_in(scenario):
    return {"phone": NEW_PHONE, "name": "Anna", "code": scenario.request_code(phone=NEW_PHONE)}


def build_payout_account(scenario):
    return {**BANK_DETAILS, "code": scenario.request_code(CodePurpose.CHANGE_PAYOUT_ACCOUNT)}


def build_report(scenario):
    return {"targetType": "thread", "targetId": scenario.thread.id, "reason": "spam"}


OPERATIONS = {
    # Public
    "getHealth": Operation(EVERYONE),
    "getConfig": Operation(EVERYONE),
    "sendCode": Operation(EVERYONE, use_values(phone=NEW_PHONE)),
    "verifyCode": Operation(EVERYONE, build_sign_in),
    # A signature authorizes these three, whoever sends it. The webhook here has none.
    "downloadAttachment": Operation(
        EVERYONE, lambda scenario: {"token": scenario.sign_attachment()}
    ),
    "downloadExport": Operation(EVERYONE, lambda scenario: {"token": scenario.sign_export()}),
    "receivePaymentWebhook": Operation(NOBODY, refusals=dict.fromkeys(CALLERS, 403)),
    # Account
    "signOut": Operation(USERS),
    "getProfile": Operation(USERS),
    "updateProfile": Operation(USERS, use_values(name="Anna")),
    "getDeletionPreview": Operation(USERS),
    "deleteAccount": Operation(
        ("deletion_token",), refusals={**dict.fromkeys(CALLERS, 403), "anonymous": 401}
    ),
    "registerPushToken": Operation(USERS, use_values(token="device-token")),
    "listVehicles": Operation(USERS),
    "createVehicle": Operation(USERS, use_values(**PLATE)),
    "updateVehicle": Operation(DRIVER, use_vehicle(**PLATE)),
    "deleteVehicle": Operation(DRIVER, use_vehicle()),
    "createUpload": Operation(USERS, build_upload),
    "downloadDocument": Operation(
        OWNER, lambda scenario: {"uploadId": create_stored_document(owner=scenario.owner).id}
    ),
    # Search
    "searchPlaces": Operation(USERS, use_values(q="Тверская")),
    "findNearestPlace": Operation(USERS, use_values(**POINT)),
    "listMapMarkers": Operation(USERS, use_space(**BOX)),
    "searchSpaces": Operation(USERS, use_space(**BOX)),
    "getSpace": Operation(USERS, use_space()),
    "getSpaceCard": Operation(USERS, use_space()),
    "listSpaceReviews": Operation(USERS, use_space()),
    "getRatingDistribution": Operation(USERS, use_space()),
    "listFavourites": Operation(USERS),
    "addFavourite": Operation(USERS, use_space()),
    "removeFavourite": Operation(USERS, use_space()),
    # Bookings
    "getSpaceAvailability": Operation(USERS, use_space(**PERIOD)),
    "getSpaceQuote": Operation(USERS, use_space(**PERIOD)),
    "getSeriesQuote": Operation(USERS, use_space(**PERIOD, lastDate="2027-05-28", weekdays=3)),
    "createBooking": Operation(
        NON_OWNERS, use_space(**PERIOD, **PLATE, expectedTotal=200_00), refusals={"owner": 403}
    ),
    "listBookings": Operation(USERS, use_booking()),
    "listPasses": Operation(USERS, use_booking()),
    "getBookingCounts": Operation(USERS),
    "getBooking": Operation(PARTIES, use_booking()),
    "payBooking": Operation(DRIVER, use_booking(Status.AWAITING_PAYMENT)),
    "cancelBooking": Operation(PARTIES, use_booking(reason="Roadworks")),
    "cancelSeries": Operation(DRIVER, build_series_day),
    "changeBookingPlate": Operation(DRIVER, use_booking(**PLATE)),
    "getBookingReview": Operation(DRIVER, use_booking(Status.COMPLETED)),
    "createReview": Operation(DRIVER, use_booking(Status.COMPLETED, rating=5)),
    # Listings and requests
    "listOwnedSpaces": Operation(USERS, use_space()),
    "submitSpace": Operation(USERS, lambda scenario: build_listing_body(scenario.user)),
    "getTypicalPrices": Operation(USERS, use_values(**POINT, type="open")),
    "getOwnedSpace": Operation(OWNER, use_space()),
    "editSpace": Operation(OWNER, build_listing_edit),
    "pauseSpace": Operation(OWNER, use_space()),
    "resumeSpace": Operation(OWNER, build_paused_space),
    "removeSpace": Operation(OWNER, use_space()),
    "findBookingConflicts": Operation(OWNER, use_space(availability=[])),
    "listClosedDates": Operation(USERS),
    "changeClosedDates": Operation(OWNER, use_space(**DATES, isClosed=True)),
    "listClosureConflicts": Operation(OWNER, use_space(**DATES)),
    "listOwnerBookings": Operation(USERS, use_booking(**PERIOD)),
    "listOwnerRequests": Operation(USERS, use_booking(Status.REQUESTED)),
    "getOwnerRequestSummary": Operation(USERS),
    "acceptBooking": Operation(OWNER, use_booking(Status.REQUESTED)),
    "declineBooking": Operation(OWNER, use_booking(Status.REQUESTED, reason="Roadworks")),
    # Earnings
    "getEarnings": Operation(USERS, use_booking(Status.COMPLETED)),
    "getMonthReport": Operation(USERS, use_booking(Status.COMPLETED, month="2027-05")),
    "listPayouts": Operation(USERS),
    "createExportLink": Operation(USERS),
    "sendPayoutAccountCode": Operation(USERS, use_values(**BANK_DETAILS)),
    "changePayoutAccount": Operation(USERS, build_payout_account),
    # Chat and safety
    "openSpaceThread": Operation(NON_OWNERS, use_space(), refusals={"owner": 403}),
    "openBookingThread": Operation(PARTIES, use_booking()),
    "openSupportThread": Operation(USERS),
    "listThreads": Operation(USERS),
    "getUnreadMessageCount": Operation(USERS),
    "getThread": Operation(PARTIES, use_thread()),
    "listMessages": Operation(PARTIES, use_thread()),
    "markThreadRead": Operation(PARTIES, use_thread(sequence=0)),
    "getBookingDisputes": Operation(PARTIES, use_booking()),
    "openDispute": Operation(PARTIES, use_booking(reason="damage")),
    "createReport": Operation(PARTIES, build_report),
    "listBlocks": Operation(USERS),
    "blockUser": Operation(USERS, lambda scenario: {"userId": UserFactory().id}),
    "unblockUser": Operation(USERS, lambda scenario: {"userId": UserFactory().id}),
}
