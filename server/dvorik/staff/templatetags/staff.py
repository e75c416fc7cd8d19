from datetime import datetime
from uuid import UUID

import phonenumbers
from django import template
from django.core.files.storage import default_storage
from django.urls import reverse
from django.utils.dates import WEEKDAYS_ABBR
from django.utils.html import format_html
from django.utils.timesince import timesince
from django.utils.translation import gettext as _

from dvorik.accounts.models import User
from dvorik.staff.formatting import format_money, format_time
from dvorik.staff.labels import LABELS_BY_ENUM
from dvorik.staff.models import AuditEntry
from dvorik.staff.queues.base import MAX_COUNTED_SIZE

# Targets of other types have no page of their own.
TARGET_TYPES_WITH_PAGE = {"user", "space", "spacerevision", "contentchange", "booking"}

register = template.Library()
register.filter(format_money)
register.filter(format_time)


@register.filter
def format_age(instant: datetime) -> str:
    return timesince(instant, depth=1)


@register.filter
def format_phone(phone: str) -> str:
    number = phonenumbers.parse(phone)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


@register.filter
def format_weekday(weekday: int) -> str:
    return str(WEEKDAYS_ABBR[weekday])


@register.filter
def format_queue_size(size: int) -> str:
    return f"{MAX_COUNTED_SIZE}+" if size > MAX_COUNTED_SIZE else str(size)


@register.filter
def shorten_id(row_id: UUID) -> str:
    return row_id.hex[:8]


@register.filter
def get_display_name(user: User) -> str:
    return user.name or _("Deleted user")


@register.filter
def get_public_url(file_key: str) -> str:
    return default_storage.url(file_key)


@register.filter
def get_target_url(entry: AuditEntry) -> str:
    has_page = entry.target_type in TARGET_TYPES_WITH_PAGE
    return reverse(f"staff:{entry.target_type}", args=[entry.target_id]) if has_page else ""


@register.filter
def get_label(value: str, enum_name: str) -> str:
    return str(LABELS_BY_ENUM[enum_name][value].text)


@register.filter
def render_chip(value: str, enum_name: str) -> str:
    label = LABELS_BY_ENUM[enum_name][value]
    return format_html('<span class="chip {}">{}</span>', label.color, label.text)


@register.filter
def render_user_link(user: User) -> str:
    url = reverse("staff:user", args=[user.id])
    return format_html('<a class="link" href="{}">{}</a>', url, get_display_name(user))


@register.simple_tag
def render_icon(name: str) -> str:
    return format_html('<span class="material-symbols-outlined" aria-hidden="true">{}</span>', name)
