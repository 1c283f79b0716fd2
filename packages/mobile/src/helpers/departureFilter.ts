// Filters a departure board by vehicle kind and line.
import type { TFunction } from 'i18next';
import type { Departure, FavoriteStop } from '../services/generated';

type VehicleKind = Departure['vehicleKind'];
type FilteredFields = Pick<Departure, 'vehicleKind' | 'line'>;

/** An empty list allows every value. */
export type DepartureFilter = Pick<FavoriteStop, 'vehicleKinds' | 'lines'>;

export const EMPTY_FILTER: DepartureFilter = { vehicleKinds: [], lines: [] };

const KIND_ORDER: VehicleKind[] = ['rail', 'tram', 'bus'];
const MIN_FILTERABLE_LINE_COUNT = 3;

function isAllowed<Value>(allowedValues: Value[], value: Value): boolean {
  return allowedValues.length === 0 || allowedValues.includes(value);
}

function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}

/** Sorts `2` before `12`. Hermes ignores localeCompare's `numeric` option on some platforms. */
function compareLines(first: string, second: string): number {
  const padNumbers = (line: string): string =>
    line.replace(/\d+/g, digits => digits.padStart(5, '0'));
  return padNumbers(first).localeCompare(padNumbers(second));
}

export function isFilterEmpty({
  vehicleKinds,
  lines,
}: DepartureFilter): boolean {
  return vehicleKinds.length === 0 && lines.length === 0;
}

export function matchesFilter(
  { vehicleKind, line }: FilteredFields,
  { vehicleKinds, lines }: DepartureFilter
): boolean {
  return isAllowed(vehicleKinds, vehicleKind) && isAllowed(lines, line);
}

export function formatFilterQuery({ vehicleKinds, lines }: DepartureFilter): {
  vehicleKinds?: string;
  lines?: string;
} {
  return {
    vehicleKinds: vehicleKinds.join(',') || undefined,
    lines: lines.join(',') || undefined,
  };
}

/** Returns `Lines 1, 2` or `Tram, Bus`, or undefined for an empty filter. */
export function describeFilter(
  { vehicleKinds, lines }: DepartureFilter,
  t: TFunction
): string | undefined {
  if (lines.length > 0) {
    return t('departures.lines', {
      count: lines.length,
      lines: [...lines].sort(compareLines).join(', '),
    });
  }
  return (
    vehicleKinds.map(kind => t(`common.modes.${kind}`)).join(', ') || undefined
  );
}

/** Returns the chips to offer: none at a small station, and always those that `filter` selects. */
export function listFilterOptions(
  availableLines: FilteredFields[],
  filter: DepartureFilter
): DepartureFilter {
  const vehicleKinds = KIND_ORDER.filter(
    kind =>
      filter.vehicleKinds.includes(kind) ||
      availableLines.some(({ vehicleKind }) => vehicleKind === kind)
  );
  const lines = availableLines
    .filter(({ vehicleKind }) => isAllowed(filter.vehicleKinds, vehicleKind))
    .map(({ line }) => line);
  if (
    isFilterEmpty(filter) &&
    vehicleKinds.length < 2 &&
    new Set(lines).size < MIN_FILTERABLE_LINE_COUNT
  ) {
    return EMPTY_FILTER;
  }
  return {
    vehicleKinds: vehicleKinds.length > 1 ? vehicleKinds : filter.vehicleKinds,
    lines: [...new Set([...lines, ...filter.lines])]
      .filter(Boolean)
      .sort(compareLines),
  };
}

/** Also clears the lines, which could otherwise contradict the kinds. */
export function toggleKind(
  { vehicleKinds }: DepartureFilter,
  kind: VehicleKind
): DepartureFilter {
  return { vehicleKinds: toggleValue(vehicleKinds, kind), lines: [] };
}

export function toggleLine(
  { vehicleKinds, lines }: DepartureFilter,
  line: string
): DepartureFilter {
  return { vehicleKinds, lines: toggleValue(lines, line) };
}
