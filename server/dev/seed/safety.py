"""Reports and an open dispute, so that no staff queue is empty."""

from django.core.files.base import ContentFile

from dev.seed.uploads import list_photo_files
from dev.seed.users import DRIVER_PHONE, get_residents
from dvorik.bookings.models import Booking, BookingStatus
from dvorik.disputes.models import Dispute, DisputeReason
from dvorik.disputes.services import open_dispute
from dvorik.reports.models import Report, ReportReason, ReportTargetType
from dvorik.reports.services import create_report
from dvorik.reviews.models import Review
from dvorik.spaces.models import SpaceStatus, SpaceType
from dvorik.uploads.models import UploadPurpose
from dvorik.uploads.services import create_upload


def seed_reports() -> None:
    if Report.objects.exists():
        return
    review = Review.objects.filter(space__status=SpaceStatus.APPROVED).earliest("rating")
    parties = (review.author, review.space.owner)
    first_reporter, second_reporter, *_ = (user for user in get_residents() if user not in parties)
    create_report(
        reporter=review.space.owner,
        target_type=ReportTargetType.REVIEW,
        target_id=review.id,
        reason=ReportReason.WRONG_INFO,
        comment="Похоже, водитель перепутал место с соседним.",
    )
    comments_by_reporter = {
        first_reporter: "На фотографиях другой двор.",
        second_reporter: "Метка на карте стоит на соседней улице.",
    }
    for reporter, comment in comments_by_reporter.items():
        create_report(
            reporter=reporter,
            target_type=ReportTargetType.SPACE,
            target_id=review.space_id,
            reason=ReportReason.WRONG_INFO,
            comment=comment,
        )


def seed_dispute() -> None:
    if Dispute.objects.exists():
        return
    bookings = Booking.objects.filter(driver__phone=DRIVER_PHONE, status=BookingStatus.COMPLETED)
    booking = bookings.latest("end")
    photo = create_upload(
        owner_id=booking.driver_id,
        purpose=UploadPurpose.ATTACHMENT,
        file=ContentFile(list_photo_files(SpaceType.OPEN)[0].read_bytes()),
    )
    open_dispute(
        party=booking.driver,
        booking_id=booking.id,
        reason=DisputeReason.NOT_AS_DESCRIBED,
        text="Первый час на месте стояла чужая машина, пришлось ждать у шлагбаума.",
        photo_ids=[photo.id],
    )
