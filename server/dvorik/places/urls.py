from django.urls import path, re_path

from dvorik.places.map_views import serve_glyphs, serve_sprite, serve_style, serve_tile
from dvorik.places.views import NearestPlaceView, PlaceSearchView

urlpatterns = [
    path("places", PlaceSearchView.as_view()),
    path("places/nearest", NearestPlaceView.as_view()),
    re_path(r"^map/styles/(?P<theme>light|dark)\.json$", serve_style),
    re_path(r"^map/tiles/(?P<zoom>[12]?\d)/(?P<x>\d{1,9})/(?P<y>\d{1,9})$", serve_tile),
    re_path(
        r"^map/glyphs/(?P<font>[A-Za-z ]{1,40})/(?P<glyph_range>\d{1,7}-\d{1,7})\.pbf$",
        serve_glyphs,
    ),
    re_path(
        r"^map/sprites/(?P<name>(?:light|dark)(?:@2x)?)\.(?P<extension>json|png)$", serve_sprite
    ),
]
