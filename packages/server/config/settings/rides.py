"""Ridesharing."""

RIDES_TASK_INTERVAL_SECONDS = {
    "notify_subscribers": 5,
    "apply_due_deadlines": 15,
    "index_upcoming_offers": 30,
    "send_evening_reminders": 60,
    "extend_all_series": 3600,
    "delete_expired_subscriptions": 3600,
}

RIDES_BEAT_SCHEDULE: dict[str, dict[str, object]] = {
    name.replace("_", "-"): {
        "task": f"pendlo.rides.tasks.{name}",
        "schedule": seconds,
        "options": {"expires": seconds},
    }
    for name, seconds in RIDES_TASK_INTERVAL_SECONDS.items()
}

RIDES_ENUM_NAMES: dict[str, str] = {
    name: f"pendlo.rides.choices.{name}"
    for name in (
        "Availability",
        "BookingChange",
        "BookingEndReason",
        "BookingState",
        "CommuteDirection",
        "FollowUpKind",
        "OfferState",
        "RideRole",
        "TripPhase",
    )
} | {"TimeKind": "pendlo.common.choices.TimeKind"}
