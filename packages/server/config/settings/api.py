"""Django REST framework and the OpenAPI schema."""

from config.settings.environment import env
from config.settings.planning import PLANNING_ENUM_NAMES
from config.settings.realtime import REALTIME_ENUM_NAMES
from config.settings.rides import RIDES_ENUM_NAMES

# Without this option, co2Grams is read as co_2_grams.
JSON_CAMEL_CASE = {"JSON_UNDERSCOREIZE": {"no_underscore_before_number": True}}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["pendlo.accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_RENDERER_CLASSES": ["pendlo.common.camel_case.CamelCaseRenderer"],
    "DEFAULT_PARSER_CLASSES": ["config.parsers.BoundedJSONParser"],
    "DEFAULT_PAGINATION_CLASS": "pendlo.common.pagination.NewestFirstPagination",
    "DEFAULT_SCHEMA_CLASS": "pendlo.common.schema.ApiSchema",
    # An error message can quote a lone surrogate from the request, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
    # OPTIONS is no part of the API.
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "pendlo.common.error_responses.handle_api_exception",
    "DEFAULT_THROTTLE_CLASSES": [
        "rest_framework.throttling.ScopedRateThrottle",
        "config.throttling.ScopedWriteThrottle",
    ],
    # The two logins count per address, which a whole company may share; the others per user.
    "DEFAULT_THROTTLE_RATES": {
        "sign_in": env.str("SIGN_IN_RATE_LIMIT", default="1200/min"),
        "back_office_login": "10/min",
        "search": env.str("SEARCH_RATE_LIMIT", default="240/min"),
        "ride_write": env.str("RIDE_WRITE_RATE_LIMIT", default="60/min"),
        "support": env.str("SUPPORT_RATE_LIMIT", default="20/hour"),
    },
    "NUM_PROXIES": env.int("TRUSTED_PROXY_COUNT", default=1),
    **JSON_CAMEL_CASE,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Pendlo API",
    "VERSION": "1.1.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_NAME_OVERRIDES": {
        "Mode": "pendlo.common.choices.Mode",
        "VehicleKind": "pendlo.common.choices.VehicleKind",
        "PlaceRole": "pendlo.accounts.services.PlaceRole",
        "TicketCategory": "pendlo.support.models.TicketCategory",
        "TicketState": "pendlo.support.models.TicketState",
        "HealthStatus": "pendlo.health.checks.HealthStatus",
        **PLANNING_ENUM_NAMES,
        **REALTIME_ENUM_NAMES,
        **RIDES_ENUM_NAMES,
    },
    "POSTPROCESSING_HOOKS": [
        "pendlo.rides.websocket.schema.add_socket_components",
        "drf_spectacular.hooks.postprocess_schema_enums",
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
    ],
}
