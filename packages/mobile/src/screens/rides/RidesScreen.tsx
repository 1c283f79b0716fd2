// The Rides tab: Find a ride, My bookings and My offers.
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  ProfileButton,
  Row,
  Screen,
  SegmentedControl,
} from '../../components/common';
import { FindRide } from '../../components/rides/FindRide';
import { MyBookings } from '../../components/rides/MyBookings';
import { MyOffers } from '../../components/rides/MyOffers';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useSectionCounts } from '../../hooks/rides/useRideLists';
import { useRideSearch } from '../../hooks/rides/useRideSearch';
import type { RidesSection, TabScreenProps } from '../../navigation/types';

const SECTIONS: RidesSection[] = ['find', 'bookings', 'offers'];

export function RidesScreen({ navigation, route }: TabScreenProps<'Rides'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const searchState = useRideSearch();
  const counts = useSectionCounts();
  const section = route.params?.section ?? 'find';
  const showSection = (nextSection: RidesSection): void =>
    navigation.setParams({ section: nextSection });
  const openOfferForm = (): void =>
    navigation.navigate('OfferRide', { direction: searchState.direction });

  return (
    <Screen
      scroll={false}
      title={t('common.tabs.Rides')}
      headerRight={
        <Row>
          <IconButton
            variant="primary"
            icon={Plus}
            label={t('rides.newOffer')}
            disabled={isOffline}
            onPress={openOfferForm}
          />
          <ProfileButton />
        </Row>
      }
      toolbar={
        <SegmentedControl
          options={SECTIONS.map(value => ({
            value,
            label: t(`rides.sections.${value}`),
            hasIndicator: value !== 'find' && counts[value] > 0,
          }))}
          value={section}
          onChange={showSection}
        />
      }
    >
      {section === 'find' && <FindRide state={searchState} />}
      {section === 'bookings' && (
        <MyBookings onFindRide={() => showSection('find')} />
      )}
      {section === 'offers' && <MyOffers onOfferRide={openOfferForm} />}
    </Screen>
  );
}
