"""URLs of the support endpoints."""

from django.urls import path

from pendlo.support import views

urlpatterns = [
    path("support", views.TicketListView.as_view()),
    path("support/hours", views.SupportHoursView.as_view()),
    path(
        "support/<uuid:ticket_id>/screenshot",
        views.TicketScreenshotView.as_view(),
        name="ticket-screenshot",
    ),
]
