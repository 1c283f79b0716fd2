"""The wording of the ride e-mails in each language."""

from enum import StrEnum, auto
from typing import NamedTuple

from pendlo.accounts.models import Language


class EmailKind(StrEnum):
    REQUESTED = auto()
    CONFIRMED = auto()
    DECLINED = auto()
    UNANSWERED = auto()
    CANCELLED_BY_PASSENGER = auto()
    CANCELLED_BY_DRIVER = auto()
    RESCHEDULED = auto()
    DRIVER_REMINDER = auto()
    PASSENGER_REMINDER = auto()
    SUBSCRIPTION_MATCH = auto()


class EmailTexts(NamedTuple):
    """Format strings. `messages` maps each kind to its subject and its first paragraph."""

    layout: str
    detour: str
    time_format: str
    weekdays: tuple[str, ...]
    messages: dict[EmailKind, tuple[str, str]]


ENGLISH_TEXTS = EmailTexts(
    layout=(
        "Hello {recipient},\n\n{paragraph}\n\n"
        "Pickup: {pickup}, {time}\nDrop-off: {dropoff}{detour}\n\n"
        "Pendlo\nYou can turn these e-mails off in your profile.\n"
    ),
    detour="\nDetour: {minutes} min",
    time_format="{weekday} {day}/{month} at {clock}",
    weekdays=("Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"),
    messages={
        EmailKind.REQUESTED: (
            "{name} would like a seat on {time}",
            "{name} would like to ride with you. Please accept or decline in Pendlo by {deadline}.",
        ),
        EmailKind.CONFIRMED: (
            "Your ride on {time} is confirmed",
            "{name} has confirmed your seat.",
        ),
        EmailKind.DECLINED: (
            "No seat on {time}",
            "{name} can't take you this time. Open Pendlo for a connection by public transport.",
        ),
        EmailKind.UNANSWERED: (
            "No seat on {time}",
            "{name} did not answer your request in time. "
            "Open Pendlo for a connection by public transport.",
        ),
        EmailKind.CANCELLED_BY_PASSENGER: (
            "{name} is not coming on {time}",
            "{name} no longer needs the seat.",
        ),
        EmailKind.CANCELLED_BY_DRIVER: (
            "Your ride on {time} is cancelled",
            "{name} has cancelled your ride. Open Pendlo for a connection by public transport.",
        ),
        EmailKind.RESCHEDULED: (
            "Your ride has changed: {time}",
            "{name} has changed the time or a stop of your ride. This is the new plan.",
        ),
        EmailKind.DRIVER_REMINDER: (
            "{name} is waiting for your answer for {time}",
            "{name} needs to know how to get there in the morning. "
            "Please accept or decline in Pendlo this evening.",
        ),
        EmailKind.PASSENGER_REMINDER: (
            "Your ride on {time} is not confirmed yet",
            "{name} has not answered yet, and we have sent a reminder. "
            "Open Pendlo for a connection by public transport, just in case.",
        ),
        EmailKind.SUBSCRIPTION_MATCH: (
            "A ride for you on {time}",
            "{name} offers a ride that fits your search. You can book it in Pendlo by {deadline}.",
        ),
    },
)

GERMAN_TEXTS = EmailTexts(
    layout=(
        "Hallo {recipient},\n\n{paragraph}\n\n"
        "Einstieg: {pickup}, {time}\nAusstieg: {dropoff}{detour}\n\n"
        "Pendlo\nDu kannst diese E-Mails in deinem Profil abschalten.\n"
    ),
    detour="\nUmweg: {minutes} Min.",
    time_format="{weekday}, {day}.{month}. um {clock}",
    weekdays=("Mo", "Di", "Mi", "Do", "Fr", "Sa", "So"),
    messages={
        EmailKind.REQUESTED: (
            "{name} möchte am {time} mitfahren",
            "{name} möchte bei dir mitfahren. Bitte sag in Pendlo bis {deadline} zu oder ab.",
        ),
        EmailKind.CONFIRMED: (
            "Deine Fahrt am {time} ist bestätigt",
            "{name} hat deinen Platz bestätigt.",
        ),
        EmailKind.DECLINED: (
            "Kein Platz am {time}",
            "{name} kann dich diesmal nicht mitnehmen. In Pendlo findest du eine Öffi-Verbindung.",
        ),
        EmailKind.UNANSWERED: (
            "Kein Platz am {time}",
            "{name} hat nicht rechtzeitig geantwortet. In Pendlo findest du eine Öffi-Verbindung.",
        ),
        EmailKind.CANCELLED_BY_PASSENGER: (
            "{name} fährt am {time} nicht mit",
            "{name} braucht den Platz nicht mehr.",
        ),
        EmailKind.CANCELLED_BY_DRIVER: (
            "Deine Fahrt am {time} ist abgesagt",
            "{name} hat deine Fahrt abgesagt. In Pendlo findest du eine Öffi-Verbindung.",
        ),
        EmailKind.RESCHEDULED: (
            "Deine Fahrt hat sich geändert: {time}",
            "{name} hat die Zeit oder einen Halt deiner Fahrt geändert. Das ist der neue Plan.",
        ),
        EmailKind.DRIVER_REMINDER: (
            "{name} wartet auf deine Antwort für {time}",
            "{name} möchte den Weg in der Früh planen. Bitte sag heute Abend in Pendlo zu oder ab.",
        ),
        EmailKind.PASSENGER_REMINDER: (
            "Deine Fahrt am {time} ist noch nicht bestätigt",
            "{name} hat noch nicht geantwortet, wir haben eine Erinnerung geschickt. "
            "Zur Sicherheit findest du in Pendlo eine Öffi-Verbindung.",
        ),
        EmailKind.SUBSCRIPTION_MATCH: (
            "Eine Fahrt für dich am {time}",
            "{name} bietet eine Fahrt an, die zu deiner Suche passt. "
            "Du kannst sie in Pendlo bis {deadline} buchen.",
        ),
    },
)

EMAIL_TEXTS: dict[str, EmailTexts] = {
    Language.ENGLISH: ENGLISH_TEXTS,
    Language.GERMAN: GERMAN_TEXTS,
}
