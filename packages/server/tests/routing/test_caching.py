"""The caches that end with their dataset."""

import weakref
from unittest.mock import Mock

from pendlo.routing.caching import cache_per_owner


class Owner:
    pass


def test_repeated_call_is_computed_once():
    compute_value, owner = Mock(return_value=7), Owner()
    get_value = cache_per_owner(4)(compute_value)

    assert [get_value(owner, "key"), get_value(owner, "key")] == [7, 7]
    compute_value.assert_called_once_with(owner, "key")


def test_owners_do_not_share_results():
    get_id = cache_per_owner(4)(id)
    owners = [Owner(), Owner()]

    assert [get_id(owner) for owner in owners] == [id(owner) for owner in owners]


def test_cache_does_not_keep_its_owner_alive():
    get_id, owner = cache_per_owner(4)(id), Owner()
    get_id(owner)
    reference = weakref.ref(owner)

    del owner

    assert reference() is None
