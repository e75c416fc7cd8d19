"""Listing changes that depend on bookings. The space lock keeps new bookings out meanwhile."""

from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext_lazy as _

from dvorik.accounts.locks import lock_active_user
from dvorik.accounts.models import User
from dvorik.bookings.models import Booking
from dvorik.bookings.notifications import BOOKING_LINK_PREFIX, emit_booking_updated
from dvorik.bookings.services.cancellation import cancel_unpaid_bookings
from dvorik.notifications.services import create_notification
from dvorik.spaces.listing import Listing, Location, read_location
from dvorik.spaces.models import ReviewStatus, Space, SpaceRevision
from dvorik.spaces.selectors import lock_owned_space
from dvorik.spaces.services.editing import create_space, mark_space_removed, update_space
from dvorik.spaces.services.moderation import apply_revision, lock_pending_item
from dvorik.workflows.errors import AddressLockedError, SpaceHasBookingsError
from dvorik.workflows.selectors import get_confirmed_bookings


@transaction.atomic
def submit_space(*, owner: User, listing: Listing, idempotency_key: UUID | None) -> Space:
    """Create a pending space. A repeated `idempotency_key` edits the space that it created."""
    lock_active_user(user_id=owner.id)
    if idempotency_key and (space := owner.spaces.filter(idempotency_key=idempotency_key).first()):
        return edit_space(owner=owner, space_id=space.id, listing=listing)
    return create_space(owner=owner, listing=listing, idempotency_key=idempotency_key)


@transaction.atomic
def edit_space(*, owner: User, space_id: UUID, listing: Listing) -> Space:
    space = lock_owned_space(owner=owner, space_id=space_id)
    previous_location, previous_access_info = read_location(space), space.access_info
    # A move that already awaits approval is checked then, so it does not block other edits.
    if not is_move_pending(space=space, location=listing.terms.location):
        require_movable_space(space=space, location=listing.terms.location)
    update_space(space=space, listing=listing)
    if read_location(space) != previous_location:
        cancel_space_unpaid_bookings(space=space)
    if space.access_info != previous_access_info:
        notify_drivers_of_access_change(space=space)
    return space


@transaction.atomic
def approve_revision(*, moderator: User, revision_id: UUID) -> SpaceRevision:
    revision = lock_pending_item(SpaceRevision, moderator=moderator, item_id=revision_id)
    require_movable_space(space=revision.space, location=read_location(revision))
    if read_location(revision) != read_location(revision.space):
        cancel_space_unpaid_bookings(space=revision.space)
    apply_revision(revision=revision)
    return revision


@transaction.atomic
def remove_space(*, owner: User, space_id: UUID) -> None:
    space = lock_owned_space(owner=owner, space_id=space_id)
    if booking_count := get_confirmed_bookings(space=space).count():
        raise SpaceHasBookingsError(
            f"space_id={space_id} has booking_count={booking_count} paid or active bookings",
            details={"bookingCount": booking_count},
        )
    cancel_space_unpaid_bookings(space=space)
    mark_space_removed(space=space)


def is_move_pending(*, space: Space, location: Location) -> bool:
    return space.revisions.filter(status=ReviewStatus.PENDING, **location._asdict()).exists()


def cancel_space_unpaid_bookings(*, space: Space) -> None:
    cancel_unpaid_bookings(bookings=Booking.objects.filter(space=space))


def require_movable_space(*, space: Space, location: Location) -> None:
    if location != read_location(space) and get_confirmed_bookings(space=space).exists():
        raise AddressLockedError(f"space_id={space.id} has paid or active bookings")


def notify_drivers_of_access_change(*, space: Space) -> None:
    """Send each driver one push and one event, which name their earliest booking."""
    bookings = get_confirmed_bookings(space=space).order_by("driver_id", "start")
    for booking in bookings.distinct("driver_id").select_related("driver"):
        create_notification(
            user=booking.driver,
            title=_("The access instruction has changed"),
            body=_("Check your parking pass before you arrive."),
            link=f"{BOOKING_LINK_PREFIX}{booking.id}",
        )
        emit_booking_updated(booking=booking)
