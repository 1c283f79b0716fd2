"""The URL table."""

from django.contrib import admin
from django.urls import include, path
from django.views.generic import RedirectView

from config.back_office import log_in_to_back_office
from pendlo.health.views import HealthView

urlpatterns = [
    path("", include("pendlo.accounts.urls")),
    path("", include("pendlo.planner.urls")),
    path("", include("pendlo.planner.departures.urls")),
    path("", include("pendlo.region.urls")),
    path("", include("pendlo.rides.urls")),
    path("", include("pendlo.support.urls")),
    path("health", HealthView.as_view()),
    path("admin", RedirectView.as_view(url="/admin/")),
    path("admin/login/", log_in_to_back_office),
    path("admin/", admin.site.urls),
]

handler400 = "config.error_views.handle_bad_request"
handler404 = "config.error_views.handle_not_found"
handler500 = "config.error_views.handle_server_error"
