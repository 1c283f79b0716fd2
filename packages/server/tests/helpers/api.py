"""Formats request parameters and reads error responses."""


def format_point(point):
    return f"{point.lat},{point.lon}"


def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_error(response):
    """Returns the status and the name of the first invalid field."""
    return response.status_code, response.json()["fields"][0]["field"]
