"""The URL table."""

from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("", include("pendlo.accounts.urls")),
    path("", include("pendlo.planner.urls")),
    path("", include("pendlo.planner.departures.urls")),
    path("", include("pendlo.region.urls")),
    path("", include("pendlo.rides.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "config.error_views.handle_bad_request"
handler404 = "config.error_views.handle_not_found"
handler500 = "config.error_views.handle_server_error"
