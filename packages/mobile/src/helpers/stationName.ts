// Display rule for station names that start with the city.
const CITY_PREFIX_PATTERN = /^(Linz(?:\/Donau)?) (.+)$/;

/** Splits `Linz/Donau Taubenmarkt` into the name and the city for a secondary line. */
export function splitStationName(fullName: string): {
  name: string;
  city?: string;
} {
  const match = CITY_PREFIX_PATTERN.exec(fullName);
  return { name: match?.[2] ?? fullName, city: match?.[1] };
}
