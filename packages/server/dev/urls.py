"""The product's URL table plus the development endpoints."""

from config.urls import urlpatterns as product_urlpatterns

urlpatterns = [*product_urlpatterns]
