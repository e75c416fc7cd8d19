import uuid

from dvorik.accounts.models import UserRole
from dvorik.accounts.tests.factories import UserFactory
from dvorik.chat.services.messages import send_message, send_staff_message
from dvorik.chat.services.threads import open_space_thread, open_support_thread
from dvorik.spaces.tests.factories import SpaceFactory
from dvorik.uploads.models import UploadPurpose
from dvorik.uploads.tests.factories import UploadFactory


def create_booking_thread(*, driver=None, space=None):
    """Return an empty thread between `thread.user`, the driver, and `thread.owner`."""
    return open_space_thread(driver=driver or UserFactory(), space_id=(space or SpaceFactory()).id)


def create_support_thread(*, user=None):
    return open_support_thread(user=user or UserFactory())


def create_message(thread, *, sender=None, text="Is the gate open?", client_id=None, **fields):
    """Send through the service, by default as `thread.user`."""
    return send_message(
        sender_id=(sender or thread.user).id,
        thread_id=thread.id,
        client_id=client_id or str(uuid.uuid4()),
        text=text,
        **fields,
    )


def create_staff_message(thread, *, text="We are looking into it."):
    return send_staff_message(
        staff=UserFactory(role=UserRole.MODERATOR),
        thread_id=thread.id,
        client_id=str(uuid.uuid4()),
        text=text,
    )


def create_attachment(owner):
    return UploadFactory(owner=owner, purpose=UploadPurpose.ATTACHMENT)
