"""Conversations of the test logins, with unread messages and a question for support."""

from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from django.core.files.base import ContentFile
from django.db.models import Q
from django.utils import timezone

from dev.seed.uploads import list_photo_files
from dev.seed.users import DRIVER_PHONE, OWNER_PHONE
from dvorik.accounts.models import User
from dvorik.bookings.models import Booking, BookingStatus
from dvorik.chat.models import Message, Thread
from dvorik.chat.services.messages import append_message
from dvorik.chat.services.threads import open_booking_thread, open_support_thread
from dvorik.spaces.models import SpaceType
from dvorik.uploads.models import UploadPurpose
from dvorik.uploads.services import create_upload


class MessageSample(NamedTuple):
    minutes_ago: int
    sender: str
    text: str
    has_photo: bool = False


SAMPLES_BY_BOOKING_STATUS = {
    BookingStatus.ACTIVE: [
        MessageSample(1_500, "user", "Здравствуйте! Въезд со стороны улицы?"),
        MessageSample(1_490, "owner", "Да, через арку. Код шлагбаума будет в пропуске."),
        MessageSample(95, "owner", "Ваше место — вот это.", has_photo=True),
        MessageSample(90, "user", "Спасибо, скоро буду."),
        MessageSample(88, "owner", "Отлично, там уже свободно."),
    ],
    BookingStatus.REQUESTED: [
        MessageSample(40, "user", "Добрый день! Кроссовер поместится?"),
        MessageSample(39, "user", "И можно ли приехать на десять минут раньше?"),
    ],
    BookingStatus.COMPLETED: [
        MessageSample(1_390, "user", "Место свободно, спасибо!"),
        MessageSample(1_380, "owner", "Приезжайте ещё."),
    ],
}
SUPPORT_SAMPLES = [MessageSample(300, "user", "Здравствуйте! Как получить чек за парковку?")]


def fill_empty_thread(thread: Thread, samples: list[MessageSample]) -> None:
    if thread.last_sequence > 0:
        return
    for sample in samples:
        message = Message(
            thread=thread,
            sender=getattr(thread, sample.sender),
            client_id=str(uuid4()),
            text=sample.text,
            created_at=timezone.now() - timedelta(minutes=sample.minutes_ago),
        )
        if sample.has_photo:
            message.attachment = create_upload(
                owner_id=message.sender_id,
                purpose=UploadPurpose.ATTACHMENT,
                file=ContentFile(list_photo_files(SpaceType.OPEN)[0].read_bytes()),
            )
        append_message(message=message)


def seed_conversations() -> None:
    bookings = Booking.objects.filter(Q(driver__phone=DRIVER_PHONE) | Q(owner__phone=OWNER_PHONE))
    for status, samples in SAMPLES_BY_BOOKING_STATUS.items():
        for booking in bookings.filter_by_effective_status([status], now=timezone.now()):
            thread = open_booking_thread(user=booking.driver, booking_id=booking.id)
            fill_empty_thread(thread, samples)
    driver = User.objects.get(phone=DRIVER_PHONE)
    fill_empty_thread(open_support_thread(user=driver), SUPPORT_SAMPLES)
