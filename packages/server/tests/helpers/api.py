"""Formats request parameters and reads error responses."""


def format_point(point):
    return f"{point.lat},{point.lon}"


def get_error(response):
    return response.status_code, response.json()["code"]
