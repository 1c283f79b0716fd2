// The list of saved places: home, work, the others, and a row to add one.
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { usePlaces } from '../../hooks/account/useProfile';
import type { RootStackParamList } from '../../navigation/types';
import type { User } from '../../services/generated';
import { ErrorState, ListRow, Section, SkeletonRows } from '../common';
import { waypointIcons } from '../placeSearch/waypointIcons';

interface SavedPlacesSectionProps {
  user: User;
  onOpen: (params: RootStackParamList['SavedPlace']) => void;
}

export function SavedPlacesSection({ user, onOpen }: SavedPlacesSectionProps) {
  const { t } = useTranslation();
  const { places, error, refetch } = usePlaces();
  if (!places) {
    return (
      <Section title={t('profile.places.title')}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonRows rowCount={3} />
        )}
      </Section>
    );
  }
  const otherPlaces = places.filter(
    ({ id }) => id !== user.homePlaceId && id !== user.workPlaceId
  );
  return (
    <Section title={t('profile.places.title')}>
      {(['home', 'work'] as const).map(role => {
        const place = places.find(({ id }) => id === user[`${role}PlaceId`]);
        return (
          <ListRow
            key={role}
            icon={waypointIcons[role]}
            title={t(`common.${role}`)}
            subtitle={place?.address ?? t('profile.places.addAddress')}
            chevron
            onPress={() => onOpen({ role, placeId: place?.id })}
          />
        );
      })}
      {otherPlaces.map(place => (
        <ListRow
          key={place.id}
          icon={waypointIcons.saved}
          title={place.label}
          subtitle={place.address}
          chevron
          onPress={() => onOpen({ placeId: place.id })}
        />
      ))}
      <ListRow
        icon={Plus}
        iconTone="primary"
        title={t('profile.places.add')}
        divider={false}
        onPress={() => onOpen({})}
      />
    </Section>
  );
}
