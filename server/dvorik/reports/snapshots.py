"""Copies a report's target as the reporter sees it. A target that they cannot see is not found."""

from collections.abc import Callable
from typing import Any, NamedTuple
from uuid import UUID

from django.shortcuts import get_object_or_404

from dvorik.accounts.models import User
from dvorik.chat.models import Message
from dvorik.chat.selectors import get_thread
from dvorik.reports.models import ReportTargetType
from dvorik.reviews.models import Review
from dvorik.reviews.selectors import get_space_reviews
from dvorik.spaces.selectors import get_space_for_viewer

THREAD_SNAPSHOT_MESSAGE_COUNT = 50


class Snapshot(NamedTuple):
    author_id: UUID | None
    content: dict[str, Any]


def copy_space(reporter: User, space_id: UUID) -> Snapshot:
    space = get_space_for_viewer(viewer=reporter, space_id=space_id)
    content = {
        "title": space.title,
        "address": space.address,
        "rules": space.rules,
        "price_per_hour": space.price_per_hour,
        "price_per_day": space.price_per_day,
        "photo_ids": [photo.upload_id for photo in space.photos.all()],
    }
    return Snapshot(space.owner_id, content)


def copy_review(reporter: User, review_id: UUID) -> Snapshot:
    space_id = get_object_or_404(Review, id=review_id).space_id
    review = get_object_or_404(get_space_reviews(viewer=reporter, space_id=space_id), id=review_id)
    content = {"space_id": space_id, "rating": review.rating, "text": review.text}
    return Snapshot(review.author_id, content)


def describe_message(message: Message) -> dict[str, Any]:
    return {
        "id": message.id,
        "sender_id": message.sender_id,
        "text": message.text,
        "attachment_id": message.attachment_id,
        "created_at": message.created_at,
    }


def copy_message(reporter: User, message_id: UUID) -> Snapshot:
    messages = Message.objects.filter(thread__memberships__user=reporter, hidden=False)
    message = get_object_or_404(messages, id=message_id)
    author_id = None if message.is_from_staff else message.sender_id
    return Snapshot(author_id, {"messages": [describe_message(message)]})


def copy_thread(reporter: User, thread_id: UUID) -> Snapshot:
    thread = get_thread(user_id=reporter.id, thread_id=thread_id)
    newest_first = thread.messages.filter(hidden=False).order_by("-sequence")
    messages = reversed(list(newest_first[:THREAD_SNAPSHOT_MESSAGE_COUNT]))
    author_id = thread.owner_id if reporter.id == thread.user_id else thread.user_id
    return Snapshot(author_id, {"messages": [describe_message(message) for message in messages]})


COPY_FUNCTIONS: dict[str, Callable[[User, UUID], Snapshot]] = {
    ReportTargetType.SPACE: copy_space,
    ReportTargetType.REVIEW: copy_review,
    ReportTargetType.MESSAGE: copy_message,
    ReportTargetType.THREAD: copy_thread,
}


def take_snapshot(*, reporter: User, target_type: str, target_id: UUID) -> Snapshot:
    return COPY_FUNCTIONS[target_type](reporter, target_id)
