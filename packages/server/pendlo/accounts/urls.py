"""URLs of the sign-in, profile and place endpoints."""

from django.urls import path

from pendlo.accounts import views

urlpatterns = [
    path("me", views.ProfileView.as_view()),
    path("places", views.PlaceListView.as_view()),
    path("places/<uuid:place_id>", views.PlaceDetailView.as_view()),
]
