"""Walking, cycling and driving routes, computed by OSRM in the server process."""

from pendlo.routing.streets.build import OSRM_VERSION, StreetBuildError, build_street_files
from pendlo.routing.streets.profiles import Profile, compute_walk_seconds
from pendlo.routing.streets.router import StreetRoute, StreetRouter

__all__ = [
    "OSRM_VERSION",
    "Profile",
    "StreetBuildError",
    "StreetRoute",
    "StreetRouter",
    "build_street_files",
    "compute_walk_seconds",
]
