// The Plan tab.
import { MapSheetLayout, ProfileButton } from '../../components/common';

export function PlanScreen() {
  return (
    <MapSheetLayout map={{}} overlay={<ProfileButton floating />}>
      {null}
    </MapSheetLayout>
  );
}
