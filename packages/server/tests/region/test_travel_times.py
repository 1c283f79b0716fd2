"""The peak factor on car durations."""

from datetime import datetime

import pytest

from pendlo.region.travel_times import apply_peak_factor


@pytest.mark.parametrize(
    ("at", "expected_seconds"),
    [
        pytest.param("2026-10-13T07:30+02:00", 900, id="morning peak"),
        pytest.param("2026-10-13T16:30+02:00", 900, id="afternoon peak"),
        pytest.param("2026-10-13T05:00+00:00", 900, id="morning peak in UTC"),
        pytest.param("2026-10-13T09:00+02:00", 600, id="end of the peak"),
        pytest.param("2026-10-17T07:30+02:00", 600, id="Saturday"),
        pytest.param("2026-10-26T07:30+01:00", 600, id="public holiday"),
    ],
)
def test_factor_applies_in_weekday_peaks_only(settings, at, expected_seconds):
    settings.PEAK_TRAVEL_TIME_FACTOR = 1.5

    assert apply_peak_factor(600, datetime.fromisoformat(at)) == expected_seconds
