// Placeholders in the shape of the offer form's sections.
import { radii } from '../../theme';
import { Column, Skeleton, SkeletonGroup } from '../common';

const FIELD_HEIGHTS = [128, 50, 36, 50];

export function OfferFormSkeleton() {
  return (
    <SkeletonGroup>
      <Column gap="xl">
        {FIELD_HEIGHTS.map((height, index) => (
          <Column key={index}>
            <Skeleton width="25%" height={14} />
            <Skeleton height={height} radius={radii.lg} />
          </Column>
        ))}
      </Column>
    </SkeletonGroup>
  );
}
