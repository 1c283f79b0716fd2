"""The fictional commuters behind the sample rides. Nobody signs in as one of them."""

from dataclasses import dataclass

from dev.users import get_or_create_dev_user
from pendlo.accounts.models import User


@dataclass(frozen=True)
class SimulatedCommuter:
    email: str
    car_text: str = ""
    # An inactive driver answers nothing and shares no position, to show those states.
    is_active: bool = True

    def get_user(self) -> User:
        user = get_or_create_dev_user(self.email)
        user.ride_emails_enabled = False
        user.save(update_fields=["ride_emails_enabled"])
        return user


PAUL = SimulatedCommuter("paul.berger@stahl.example", "Grey Škoda Octavia, L-482 KT")
MIRA = SimulatedCommuter("mira.kovac@stahl.example", "White VW ID.3, UU-915 BD")
JONAS = SimulatedCommuter("jonas.pichler@stahl.example", "Red Fiat 500, L-207 AX")
CLARA = SimulatedCommuter("clara.steiner@chemie.example", "Blue Renault Zoe, L-731 MR")
FELIX = SimulatedCommuter("felix.aigner@chemie.example", "Black Seat Leon, FR-66 CE")
EVA = SimulatedCommuter("eva.reiter@stahl.example", "Green Opel Corsa, L-318 PS", is_active=False)

SIMULATED_COMMUTERS = (PAUL, MIRA, JONAS, CLARA, FELIX, EVA)
