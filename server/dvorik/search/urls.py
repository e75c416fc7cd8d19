from django.urls import path

from dvorik.search.favourite_views import FavouriteListView, FavouriteView
from dvorik.search.views import MapMarkersView, SpaceCardView, SpaceSearchView

urlpatterns = [
    path("spaces", MapMarkersView.as_view()),
    path("spaces/search", SpaceSearchView.as_view()),
    path("spaces/<uuid:space_id>/card", SpaceCardView.as_view()),
    path("me/favourites", FavouriteListView.as_view()),
    path("me/favourites/<uuid:space_id>", FavouriteView.as_view()),
]
