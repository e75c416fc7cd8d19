from django import forms
from django.core.exceptions import BadRequest
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe

from dvorik.staff.map_drawing import HEIGHT, WIDTH, draw_map

MIN_ZOOM, MAX_ZOOM = 13, 18


class ViewportForm(forms.Form):
    lat = forms.FloatField(min_value=-90, max_value=90)
    lon = forms.FloatField(min_value=-180, max_value=180)
    zoom = forms.IntegerField(min_value=MIN_ZOOM, max_value=MAX_ZOOM)


@require_safe
def render_map(request: HttpRequest) -> HttpResponse:
    """Return the HTML fragment that a review page loads after its own content."""
    form = ViewportForm(request.GET)
    if not form.is_valid():
        raise BadRequest(f"Invalid viewport parameters: {', '.join(form.errors)}")
    zoom = form.cleaned_data["zoom"]
    context = {
        "drawing": draw_map(**form.cleaned_data),
        "width": WIDTH,
        "height": HEIGHT,
        "zoom": zoom,
        "closer_zoom": min(zoom + 1, MAX_ZOOM),
        "farther_zoom": max(zoom - 1, MIN_ZOOM),
    }
    return render(request, "staff/partials/map_drawing.html", context)
