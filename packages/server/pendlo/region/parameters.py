"""Query parameters of the search and map endpoints."""

import django_filters
from django import forms

from pendlo.common.query_parameters import PointField, PointFilter, QueryParameters
from pendlo.region.choices import PoiKind
from pendlo.region.spatial import BoundingBox

MAX_QUERY_LENGTH = 200


class BoundingBoxField(forms.Field):
    def to_python(self, value: str | None) -> BoundingBox | None:
        if not value:
            return None
        parts = value.split(",")
        south_west = PointField().clean(",".join(parts[:2]))
        north_east = PointField().clean(",".join(parts[2:]))
        if south_west.lat > north_east.lat or south_west.lon > north_east.lon:
            raise forms.ValidationError("Expected south <= north and west <= east.", "invalid")
        return BoundingBox(*south_west, *north_east)


class BoundingBoxFilter(django_filters.Filter):
    field_class = BoundingBoxField


class SearchParameters(QueryParameters):
    query = django_filters.CharFilter(required=True, max_length=MAX_QUERY_LENGTH)
    proximity = PointFilter(help_text="lat,lon. Default: the region's centre.")


class PointParameters(QueryParameters):
    point = PointFilter(required=True, help_text="lat,lon")


class BoundingBoxParameters(QueryParameters):
    bbox = BoundingBoxFilter(required=True, help_text="south,west,north,east")


class PoiParameters(BoundingBoxParameters):
    kind = django_filters.ChoiceFilter(choices=PoiKind.choices, help_text="Default: all kinds.")
