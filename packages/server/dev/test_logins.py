"""The fictional companies and users of the development stack."""

from dataclasses import dataclass

from dev.ports import CHEMIE_IDENTITY_PROVIDER_PORT, STAHL_IDENTITY_PROVIDER_PORT


@dataclass(frozen=True)
class DevCompany:
    name: str
    email_domain: str
    identity_provider_port: int

    @property
    def issuer(self) -> str:
        return f"http://127.0.0.1:{self.identity_provider_port}"


@dataclass(frozen=True)
class DevPlace:
    address: str
    lat: float
    lon: float


@dataclass(frozen=True)
class DevUser:
    """A test login. Its OpenID Connect subject is `email`; without `home` it needs onboarding."""

    email: str
    display_name: str
    home: DevPlace | None = None
    work: DevPlace | None = None
    default_modes: tuple[str, ...] = ()

    @property
    def email_domain(self) -> str:
        return self.email.partition("@")[2]


STAHL = DevCompany("Donau Stahl AG", "stahl.example", STAHL_IDENTITY_PROVIDER_PORT)
CHEMIE = DevCompany("Linzer Chemie GmbH", "chemie.example", CHEMIE_IDENTITY_PROVIDER_PORT)
DEV_COMPANIES = (STAHL, CHEMIE)

STEELWORKS = DevPlace("voestalpine-Straße 1, 4020 Linz", 48.2752, 14.3212)
CHEMICAL_PARK = DevPlace("St.-Peter-Straße 25, 4020 Linz", 48.2872, 14.3236)
ALL_MODES = ("walk", "transit", "bike", "car", "ride")

DEV_USERS = (
    DevUser(
        "anna@stahl.example",
        "Anna Gruber",
        DevPlace("Dornacher Straße 34, 4040 Linz", 48.3319, 14.3127),
        STEELWORKS,
        ALL_MODES,
    ),
    DevUser(
        "markus@stahl.example",
        "Markus Huber",
        DevPlace("Leonfeldner Straße 68, 4040 Linz", 48.3261, 14.2871),
        STEELWORKS,
        ("transit", "car", "ride"),
    ),
    DevUser(
        "elif@stahl.example",
        "Elif Yilmaz",
        DevPlace("Bahnhofstraße 37, 4600 Wels", 48.1632, 14.0268),
        STEELWORKS,
        ("transit", "ride"),
    ),
    DevUser("lukas@stahl.example", "Lukas Mayr"),
    DevUser(
        "sophie@chemie.example",
        "Sophie Wagner",
        DevPlace("Freistädter Straße 198, 4040 Linz", 48.3279, 14.3081),
        CHEMICAL_PARK,
        ("walk", "transit", "bike", "ride"),
    ),
    DevUser(
        "david@chemie.example",
        "David Leitner",
        DevPlace("Linzer Straße 84, 4240 Freistadt", 48.5071, 14.5026),
        CHEMICAL_PARK,
        ("transit", "car", "ride"),
    ),
    DevUser("nina@chemie.example", "Nina Hofer"),
)
