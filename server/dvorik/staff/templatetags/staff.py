from datetime import datetime, timedelta
from uuid import UUID

import phonenumbers
from django import template
from django.urls import NoReverseMatch, reverse
from django.utils import timezone
from django.utils.dates import WEEKDAYS_ABBR
from django.utils.html import format_html
from django.utils.timesince import timesince
from django.utils.translation import gettext as _

from dvorik.accounts.models import User
from dvorik.common.money import format_money
from dvorik.staff.formatting import format_time, render_link
from dvorik.staff.labels import LABELS_BY_ENUM, get_label
from dvorik.staff.models import AuditEntry
from dvorik.staff.queues.base import MAX_COUNTED_SIZE
from dvorik.uploads.downloads import build_attachment_path
from dvorik.uploads.models import PUBLIC_PURPOSES, Upload

register = template.Library()
register.filter(format_money)
register.filter(format_time)
register.filter(get_label)


@register.filter
def format_age(instant: datetime) -> str:
    if timezone.now() - instant < timedelta(minutes=1):
        return _("under a minute")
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
def get_display_name(user: User | None) -> str:
    if user is None:
        return _("Support")
    return user.name or _("Deleted user")


@register.filter
def get_photo_url(photo: Upload) -> str:
    return build_file_url(photo, photo.file_key)


@register.filter
def get_thumbnail_url(photo: Upload) -> str:
    return build_file_url(photo, photo.thumbnail_key)


def build_file_url(photo: Upload, key: str) -> str:
    is_public = photo.purpose in PUBLIC_PURPOSES
    return photo.storage.url(key) if is_public else build_attachment_path(key)


@register.filter
def get_target_url(entry: AuditEntry) -> str:
    """Return the page of the entry's target, or an empty string if its model has none."""
    try:
        return reverse(f"staff:{entry.target_type}", args=[entry.target_id])
    except NoReverseMatch:
        return ""


@register.filter
def render_chip(value: str, enum_name: str) -> str:
    label = LABELS_BY_ENUM[enum_name][value]
    return format_html('<span class="chip {}">{}</span>', label.color, label.text)


@register.filter
def render_user_link(user: User) -> str:
    return render_link(reverse("staff:user", args=[user.id]), get_display_name(user))


@register.simple_tag
def render_icon(name: str) -> str:
    return format_html('<span class="material-symbols-outlined" aria-hidden="true">{}</span>', name)
