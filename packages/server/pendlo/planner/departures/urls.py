"""URL of the departure board."""

from django.urls import path

from pendlo.planner.departures.views import DepartureListView

urlpatterns = [path("departures", DepartureListView.as_view())]
