from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import TYPE_CHECKING, Generic, TypeVar

from django.db.models import QuerySet
from django.urls import reverse

from dvorik.accounts.models import User
from dvorik.common.models import BaseModel
from dvorik.staff.labels import Label

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

# Counting stops here, so that a long queue slows no page.
MAX_COUNTED_SIZE = 999

ItemT = TypeVar("ItemT", bound=BaseModel)


@dataclass(frozen=True)
class QueueRow:
    url: str
    title: str
    detail: str
    # None stands for Support.
    user: User | None
    waiting_since: datetime
    labels: Sequence[Label] = ()


class Queue(ABC, Generic[ItemT]):
    """Work that waits for `moderator`. List a subclass in `QUEUE_CLASSES` to give it its pages."""

    slug: str
    icon: str
    title: "StrOrPromise"
    description: "StrOrPromise"
    # The field that holds when an item entered the queue.
    time_field = "created_at"

    def __init__(self, moderator: User) -> None:
        self.moderator = moderator

    @abstractmethod
    def get_items(self) -> QuerySet[ItemT]:
        """Return the waiting items, without those in which the moderator is involved."""

    @abstractmethod
    def build_row(self, item: ItemT) -> QueueRow: ...

    def get_ordered_items(self) -> QuerySet[ItemT]:
        return self.get_items().order_by(self.time_field)

    def get_finished_items(self) -> QuerySet[ItemT] | None:
        """Return the items of the list's second tab, or None if it has no such tab."""
        return None

    def get_url(self) -> str:
        return reverse("staff:queue", args=[self.slug])

    def count_items(self) -> int:
        """Return the queue's size, or `MAX_COUNTED_SIZE + 1` if it is larger."""
        return self.get_items().order_by().values("id")[: MAX_COUNTED_SIZE + 1].count()

    def get_first_row(self) -> QueueRow | None:
        item = self.get_ordered_items().first()
        return self.build_row(item) if item else None

    def get_next_url(self, item: ItemT) -> str:
        """Return the page of the item after `item`, or of the first one, or of the empty queue."""
        other_items = self.get_ordered_items().exclude(id=item.id)
        is_later = {f"{self.time_field}__gt": getattr(item, self.time_field)}
        next_item = other_items.filter(**is_later).first() or other_items.first()
        return self.build_row(next_item).url if next_item else self.get_url()
