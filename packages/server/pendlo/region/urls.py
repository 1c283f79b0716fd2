"""URLs of the region endpoints."""

from django.urls import path

from pendlo.region.views import geocoding, pois, region, stops

urlpatterns = [
    path("region", region.RegionView.as_view()),
    path("geocode", geocoding.GeocodeView.as_view()),
    path("geocode/reverse", geocoding.ReverseGeocodeView.as_view()),
    path("stops", stops.StopSearchView.as_view()),
    path("stops/nearby", stops.NearbyStopListView.as_view()),
    path("stops/visible", stops.VisibleStopListView.as_view()),
    path("stops/<path:stop_id>", stops.StopDetailView.as_view()),
    path("favorite-stops", stops.FavoriteStopListView.as_view()),
    path("favorite-stops/<path:stop_id>", stops.FavoriteStopDetailView.as_view()),
    path("pois", pois.PoiListView.as_view()),
]
