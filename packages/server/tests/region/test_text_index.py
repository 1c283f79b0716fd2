"""Look-ups in a text column."""

import numpy as np
import pytest

from pendlo.region.text_index import TextIndex


@pytest.mark.parametrize(
    ("text", "expected_rows"),
    [
        ("Wels", [0, 3]),
        ("Öd", [1]),
        ("", [2]),
        ("Wel", []),
        ("Welser", []),
        ("Öd\0", []),
        ("Z", []),
    ],
)
def test_only_equal_rows_are_listed(text, expected_rows):
    index = TextIndex(np.array(["Wels", "Öd", "", "Wels"]))

    assert index.list_rows(text) == expected_rows
