"""The product's URL table plus the development endpoints."""

from django.urls import path

from config import urls as product_urls
from dev.views import BasemapView, ClockView, RideSeedsView, SessionsView

urlpatterns = [
    *product_urls.urlpatterns,
    path("dev/basemap", BasemapView.as_view()),
    path("dev/clock", ClockView.as_view()),
    path("dev/ride-seeds", RideSeedsView.as_view()),
    path("dev/sessions", SessionsView.as_view()),
]

handler400 = product_urls.handler400
handler404 = product_urls.handler404
handler500 = product_urls.handler500
