"""Settings, read from the environment."""

from config.settings.api import *
from config.settings.core import *
from config.settings.jobs import *
from config.settings.mail import *
from config.settings.planning import *
from config.settings.realtime import *
from config.settings.rides import *
from config.settings.security import *
