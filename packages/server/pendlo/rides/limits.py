"""The deadlines, distances and sizes that the ride rules use."""

from datetime import timedelta

MIN_OFFER_LEAD_TIME = timedelta(minutes=61)
MAX_OFFER_LEAD_TIME = timedelta(days=90)
BOOKING_CUTOFF = timedelta(minutes=60)
SHARING_LEAD_TIME = timedelta(minutes=15)
COMPLETION_DELAY = timedelta(hours=3)

MAX_SEATS = 4
MAX_FLEX_MIN = 15
MAX_DETOUR_MIN = 15
DEFAULT_DETOUR_MIN = 5

MATCH_RADIUS_METERS = 2000
MATCH_TIME_WINDOW = timedelta(minutes=30)
MAX_MATCH_TIME_WINDOW = MATCH_TIME_WINDOW + timedelta(minutes=MAX_FLEX_MIN)
# A generous bound on how much straight-line distance a free-flow minute of detour adds.
DETOUR_METERS_PER_MINUTE = 1000
MIN_RIDE_DISTANCE_METERS = 500
ARRIVAL_RADIUS_METERS = 200

MAX_NAME_LENGTH = 120
MAX_CAR_TEXT_LENGTH = 80
MAX_NOTE_LENGTH = 200
MAX_MESSAGE_LENGTH = 1000

MAX_ACTIVE_OFFER_COUNT = 200
MAX_SERIES_COUNT = 5
MAX_SUBSCRIPTION_COUNT = 20
MAX_REQUESTS_PER_OFFER = 5
SERIES_HORIZON_DAYS = 14
