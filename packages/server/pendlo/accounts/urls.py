"""URLs of the sign-in, profile and place endpoints."""

from django.urls import path

from pendlo.accounts import views
from pendlo.accounts.sign_in import browser_views
from pendlo.accounts.sign_in import views as sign_in_views

urlpatterns = [
    path("auth/requests", sign_in_views.SignInRequestView.as_view()),
    path("auth/authorize", browser_views.redirect_to_provider, name="sign-in-authorize"),
    path("auth/callback", browser_views.handle_provider_callback, name="sign-in-callback"),
    path("auth/token", sign_in_views.SessionTokenView.as_view()),
    path("auth/sign-out", sign_in_views.SignOutView.as_view()),
    path("me", views.ProfileView.as_view()),
    path("places", views.PlaceListView.as_view()),
    path("places/<uuid:place_id>", views.PlaceDetailView.as_view()),
]
