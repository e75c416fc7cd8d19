from datetime import datetime
from zoneinfo import ZoneInfo

from django.conf import settings
from django.utils.formats import date_format
from django.utils.html import format_html
from django.utils.translation import pgettext
from tzfpy import get_tz


def format_time(instant: datetime, time_zone: str = "") -> str:
    """Format `instant` in `time_zone`, or else in the zone of the default city."""
    zone = ZoneInfo(time_zone or get_tz(settings.DEFAULT_CITY["lon"], settings.DEFAULT_CITY["lat"]))
    return date_format(instant.astimezone(zone), pgettext("date format", "j M Y, H:i"))


def render_link(url: str, text: str) -> str:
    return format_html('<a class="link" href="{}">{}</a>', url, text)
