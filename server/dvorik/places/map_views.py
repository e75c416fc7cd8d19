"""The files that MapLibre requests. They need no token and are not part of the JSON API."""

import json
from collections.abc import Callable
from pathlib import Path

from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.cache import cache_control
from django.views.decorators.gzip import gzip_page
from django.views.decorators.http import conditional_page, require_safe

from dvorik.places.tiles import read_tile, read_zoom_range

ASSET_DIRECTORY = Path(__file__).parent / "map_assets"
CACHE_SECONDS = 24 * 60 * 60
ATTRIBUTION = (
    '<a href="https://openmaptiles.org/">© OpenMapTiles</a> '
    '<a href="https://www.openstreetmap.org/copyright">© OpenStreetMap contributors</a>'
)
SPRITE_CONTENT_TYPES = {"json": "application/json", "png": "image/png"}


def make_cacheable(view: Callable[..., HttpResponse]) -> Callable[..., HttpResponse]:
    """Restrict `view` to GET and HEAD, and add Cache-Control and ETag to its responses."""
    return require_safe(cache_control(public=True, max_age=CACHE_SECONDS)(conditional_page(view)))


@make_cacheable
def serve_style(request: HttpRequest, theme: str) -> HttpResponse:
    # MapLibre Native does not resolve relative URLs in a style.
    map_url = request.build_absolute_uri("/map")
    style = json.loads((ASSET_DIRECTORY / "styles" / f"{theme}.json").read_bytes())
    source = {
        "type": "vector",
        "tiles": [f"{map_url}/tiles/{{z}}/{{x}}/{{y}}"],
        "attribution": ATTRIBUTION,
        **read_zoom_range(),
    }
    return JsonResponse(
        {
            **style,
            "sources": {"openmaptiles": source},
            "glyphs": f"{map_url}/glyphs/{{fontstack}}/{{range}}.pbf",
            "sprite": f"{map_url}/sprites/{theme}",
        }
    )


@make_cacheable
def serve_tile(request: HttpRequest, zoom: str, x: str, y: str) -> HttpResponse:
    tile = read_tile(zoom=int(zoom), x=int(x), y=int(y))
    if tile is None:
        return HttpResponse(status=204)
    return HttpResponse(
        tile,
        content_type="application/vnd.mapbox-vector-tile",
        headers={"Content-Encoding": "gzip"},
    )


@gzip_page
@make_cacheable
def serve_glyphs(request: HttpRequest, font: str, glyph_range: str) -> HttpResponse:
    font_directory = ASSET_DIRECTORY / "glyphs" / font
    if not font_directory.is_dir():
        raise Http404(f"font={font} has no glyphs")
    # MapLibre drops all labels of a tile when one range fails, so a range that the font lacks
    # is an empty Protocol Buffers message instead of 404.
    range_file = font_directory / f"{glyph_range}.pbf"
    glyphs = range_file.read_bytes() if range_file.is_file() else b""
    return HttpResponse(glyphs, content_type="application/x-protobuf")


@make_cacheable
def serve_sprite(request: HttpRequest, name: str, extension: str) -> HttpResponse:
    sprite = (ASSET_DIRECTORY / "sprites" / f"{name}.{extension}").read_bytes()
    return HttpResponse(sprite, content_type=SPRITE_CONTENT_TYPES[extension])
