from datetime import timedelta
from functools import cached_property

from django.utils import timezone

from dev.messaging.sms import get_latest_code
from dvorik.accounts.models import CodePurpose, Session, UserRole, UserStatus
from dvorik.accounts.services.codes import send_code
from dvorik.accounts.tests.factories import UserFactory, create_session_token
from dvorik.accounts.tokens import issue_deletion_token
from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.factories import BookingFactory
from dvorik.chat.tests.factories import create_booking_thread
from dvorik.payouts.export import build_export_path
from dvorik.spaces.tests.factories import create_complete_space
from dvorik.uploads.downloads import build_attachment_path
from dvorik.uploads.models import UploadPurpose
from dvorik.uploads.tests.files import create_stored_photo

USER_ROLES = ("driver", "owner", "stranger", "staff")
# Each of these is a user who would be permitted, were it not for their status or token.
DISQUALIFIED_CALLERS = ("suspended", "deleted", "deletion_token")
CALLERS = ("anonymous", *USER_ROLES, *DISQUALIFIED_CALLERS)


class Scenario:
    """A driver, an owner with a space, two unrelated users, and the caller of one request."""

    def __init__(self, *, caller, permitted_role):
        self.driver, self.owner, self.stranger = UserFactory.create_batch(3)
        self.staff = UserFactory(role=UserRole.MODERATOR)
        self.caller = caller
        self.user = getattr(self, caller if caller in USER_ROLES else permitted_role)

    @cached_property
    def space(self):
        return create_complete_space(owner=self.owner)

    @cached_property
    def thread(self):
        return create_booking_thread(driver=self.driver, space=self.space)

    def create_booking(self, status, **fields):
        start = timezone.now() + timedelta(days=-1 if status == BookingStatus.COMPLETED else 2)
        return BookingFactory(
            space=self.space, driver=self.driver, status=status, start=start, **fields
        )

    def request_code(self, purpose=CodePurpose.SIGN_IN, *, phone=None):
        phone = phone or self.user.phone
        send_code(phone=phone, purpose=purpose, ip_address="127.0.0.1")
        return get_latest_code(phone)

    def sign_attachment(self):
        photo = create_stored_photo(owner=self.driver, purpose=UploadPurpose.ATTACHMENT)
        return build_attachment_path(photo.file_key).rpartition("/")[2]

    def sign_export(self):
        session = Session.objects.create(user=UserFactory())
        return build_export_path(session=session).rpartition("/")[2]

    def issue_token(self):
        """Return the caller's token. Call it last, because it can deactivate the user."""
        if self.caller == "anonymous":
            return None
        if self.caller == "deletion_token":
            return issue_deletion_token(user=self.user)
        if self.caller in (UserStatus.SUSPENDED, UserStatus.DELETED):
            self.user.status = self.caller
            self.user.save()
        return create_session_token(self.user)
