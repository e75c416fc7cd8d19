from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import TYPE_CHECKING, Any, Generic, TypeVar

from django.db.models import Q, QuerySet
from django.urls import reverse

from dvorik.accounts.models import User
from dvorik.common.models import BaseModel
from dvorik.staff.labels import Label
from dvorik.staff.pagination import PAGE_SIZE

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

    @property
    def element_id(self) -> str:
        return f"row-{self.url.rpartition('/')[2]}"


@dataclass(frozen=True)
class QueuePosition:
    # Counted from 1. None for an item that has left the queue.
    number: int | None
    queue_size: int
    # The item's row on its page of the list.
    list_url: str
    previous_url: str | None
    next_url: str | None


def count_rows(rows: QuerySet[Any]) -> int:
    """Return the number of `rows`, or `MAX_COUNTED_SIZE + 1` if it is larger."""
    return rows.order_by().values("id")[: MAX_COUNTED_SIZE + 1].count()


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
        return self.get_items().order_by(self.time_field, "id")

    def get_entry_time(self, item: ItemT) -> datetime:
        entry_time: datetime = getattr(item, self.time_field)
        return entry_time

    def build_later_condition(self, item: ItemT) -> Q:
        """Match the items that follow `item` in `get_ordered_items()`."""
        time = self.get_entry_time(item)
        return Q((f"{self.time_field}__gt", time)) | Q((self.time_field, time), id__gt=item.id)

    def get_finished_items(self) -> QuerySet[ItemT] | None:
        """Return the items of the list's second tab, or None if it has no such tab."""
        return None

    def get_url(self) -> str:
        return reverse("staff:queue", args=[self.slug])

    def count_items(self) -> int:
        return count_rows(self.get_items())

    def get_first_row(self) -> QueueRow | None:
        item = self.get_ordered_items().first()
        return self.build_row(item) if item else None

    def find_next_url(self, item: ItemT) -> str | None:
        """Return the page of the item after `item`. The first item follows the last."""
        other_items = self.get_ordered_items().exclude(id=item.id)
        later_items = other_items.filter(self.build_later_condition(item))
        next_item = later_items.first() or other_items.first()
        return self.build_row(next_item).url if next_item else None

    def get_url_after_decision(self, item: ItemT) -> str:
        return self.find_next_url(item) or self.get_url()

    def get_position(self, item: ItemT) -> QueuePosition:
        other_items = self.get_ordered_items().exclude(id=item.id)
        earlier_items = other_items.exclude(self.build_later_condition(item))
        earlier_count, previous_item = count_rows(earlier_items), earlier_items.last()
        list_url = f"{self.get_url()}?page={earlier_count // PAGE_SIZE + 1}"
        waiting_item = self.get_items().filter(id=item.id).first()
        if waiting_item:
            list_url += f"#{self.build_row(waiting_item).element_id}"
        return QueuePosition(
            number=earlier_count + 1 if waiting_item else None,
            queue_size=self.count_items(),
            list_url=list_url,
            previous_url=self.build_row(previous_item).url if previous_item else None,
            next_url=self.find_next_url(item),
        )
