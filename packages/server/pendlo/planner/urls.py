"""URLs of the route endpoints."""

from django.urls import path

from pendlo.planner import views

urlpatterns = [
    path("routes", views.RouteListView.as_view()),
    path("routes/refresh", views.RouteRefreshView.as_view()),
]
