// The coarse position by which the server ranks search results.
import { formatPoint } from '../../helpers/geo';
import { useAppSelector } from '../../store/hooks';

// About 1 km: enough for ranking, and stable while the user moves.
const FRACTION_DIGITS = 2;

export function useSearchProximity(): string | undefined {
  return useAppSelector(({ location: { position } }) =>
    position ? formatPoint(position, FRACTION_DIGITS) : undefined
  );
}
