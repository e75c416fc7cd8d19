from typing import Any
from urllib.parse import urlsplit
from uuid import UUID

from django.core.files.storage import default_storage
from django.http import HttpRequest, HttpResponse
from django.utils import translation

from dvorik.accounts.models import UserStatus
from dvorik.common.money import format_money
from dvorik.public_pages.views import get_page_language, render_page
from dvorik.spaces.models import Space, SpaceStatus


def list_public_facts(*, request: HttpRequest, space: Space) -> dict[str, Any]:
    cover_key = space.photos.values_list("upload__file_key", flat=True).first()
    return {
        "id": space.id,
        "title": space.title,
        "address": space.address,
        "type": space.type,
        "ev_charging": space.ev_charging,
        "instant_booking": space.instant_booking,
        "hourly_price": format_money(space.price_per_hour),
        "daily_price": space.price_per_day and format_money(space.price_per_day),
        "photo_url": cover_key and request.build_absolute_uri(default_storage.url(cover_key)),
    }


def render_shared_space(request: HttpRequest, space_id: UUID) -> HttpResponse:
    """Render the target of a shared link, which anyone can open without an account."""
    space = Space.objects.filter(
        id=space_id, status=SpaceStatus.APPROVED, owner__status=UserStatus.ACTIVE
    ).first()
    if space is None:
        return render_page(request, "unlisted_space.html", status=404)

    with translation.override(get_page_language(request)):
        facts = list_public_facts(request=request, space=space)
    response = render_page(request, "shared_space.html", page_context=facts)
    # With S3 storage, the photo is on another host.
    photo_host = urlsplit(facts["photo_url"] or "").netloc
    response["Content-Security-Policy"] += f"; img-src 'self' {photo_host}"
    return response
