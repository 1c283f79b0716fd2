"""Payloads that routes and departure boards share."""

from typing import Any

from rest_framework import serializers


class AlertSerializer(serializers.Serializer[Any]):
    title = serializers.CharField()
    text = serializers.CharField()


class CoverageNoticeSerializer(serializers.Serializer[Any]):
    """Names an operator whose timetable does not cover the requested date."""

    operator_name = serializers.CharField()
