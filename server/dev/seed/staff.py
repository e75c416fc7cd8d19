from datetime import timedelta
from random import Random

from django.core.files.base import ContentFile
from django.utils import timezone

from dev.seed.space_builder import build_space_sample, save_space_samples
from dev.seed.spaces import CENTRAL_SPACE_TITLE, choose_locations
from dev.seed.users import get_residents
from dvorik.accounts.models import User
from dvorik.bookings.models import Booking, BookingStatus
from dvorik.bookings.services.cancellation import refund_booking
from dvorik.spaces.listing import read_content, read_terms
from dvorik.spaces.models import Space, SpaceStatus
from dvorik.spaces.services.review_items import change_published_content, propose_terms
from dvorik.staff.services.moderators import create_moderator
from dvorik.uploads.models import Upload, UploadPurpose
from dvorik.uploads.services import create_upload

STAFF_PHONE = "+79990000009"
STAFF_PASSWORD = "dvorik-demo-staff"

PENDING_LISTING_AGES = [timedelta(hours=26), timedelta(hours=5), timedelta(minutes=40)]


def seed_moderation() -> None:
    """Create the test moderator and fill the queues of listings, edits and failed refunds."""
    if User.objects.filter(phone=STAFF_PHONE).exists():
        return
    create_moderator(phone=STAFF_PHONE, name="Вера", password=STAFF_PASSWORD)
    random = Random("moderation")
    seed_pending_listings(random)
    seed_edits(random)
    seed_failed_refund()


def seed_pending_listings(random: Random) -> None:
    owners = random.sample(get_residents(), len(PENDING_LISTING_AGES))
    locations = choose_locations(random, location_count=len(owners))
    first_space, second_space, *_ = save_space_samples(
        [
            build_space_sample(
                random,
                owner=owner,
                location=location,
                status=SpaceStatus.PENDING,
                submitted_at=timezone.now() - age,
            )
            for owner, location, age in zip(owners, locations, PENDING_LISTING_AGES, strict=True)
        ]
    )
    duplicate = copy_document(first_space.documents.get().upload, owner=second_space.owner)
    second_space.documents.create(upload=duplicate)


def copy_document(document: Upload, *, owner: User) -> Upload:
    with document.storage.open(document.file_key) as source:
        file = ContentFile(source.read(), name="Выписка.pdf")
    return create_upload(owner_id=owner.id, purpose=UploadPurpose.SPACE_DOCUMENT, file=file)


def seed_edits(random: Random) -> None:
    published_spaces = Space.objects.filter(owner__in=get_residents(), status=SpaceStatus.APPROVED)
    editable_spaces = published_spaces.exclude(title=CENTRAL_SPACE_TITLE).order_by("address")
    repriced_space, moved_space, renamed_space = editable_spaces[:3]

    terms = read_terms(repriced_space)
    new_price = terms.price_per_hour + 30_00
    propose_terms(space=repriced_space, terms=terms._replace(price_per_hour=new_price))

    (location,) = choose_locations(random, location_count=1)
    propose_terms(space=moved_space, terms=read_terms(moved_space)._replace(location=location))

    content = read_content(renamed_space)
    new_content = content._replace(
        title=f"{content.title}, недорого",
        rules=f"{content.rules} Дешевле напрямую: пишите в мессенджер.",
        photo_ids=content.photo_ids[1:],
    )
    change_published_content(space=renamed_space, content=new_content)

    for space in (repriced_space, moved_space, renamed_space):
        space.save()


def seed_failed_refund() -> None:
    bookings = Booking.objects.filter(driver__in=get_residents(), owner__in=get_residents())
    booking = bookings.filter(status=BookingStatus.COMPLETED).latest("end")
    refund = refund_booking(booking_id=booking.id, amount=booking.total)
    refund.attempt_count = 4
    refund.created_at -= timedelta(minutes=15)
    # The fake provider confirms every refund, so this one waits for a moderator's retry.
    refund.next_attempt_at += timedelta(days=7)
    refund.save()
