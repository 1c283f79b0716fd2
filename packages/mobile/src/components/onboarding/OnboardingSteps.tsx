// The content of each onboarding step.
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatEmail } from '../../helpers/email';
import { toPlaceLocation } from '../../helpers/savedPlace';
import { useSignOut } from '../../hooks/account/useAccount';
import type { OnboardingForm } from '../../hooks/account/useOnboarding';
import { spacing } from '../../theme';
import {
  Banner,
  Button,
  Card,
  Column,
  IconCircle,
  ListRow,
  Row,
  Text,
} from '../common';
import { PlaceSearchModal } from '../placeSearch/PlaceSearchModal';
import { waypointIcons } from '../placeSearch/waypointIcons';
import { DisplayNameField } from '../profile/DisplayNameField';
import { ModeChecklist } from '../profile/ModeChecklist';
import { PlacePreview } from '../profile/PlacePreview';

interface StepProps {
  control: OnboardingForm['control'];
}

export function NameStep({
  control,
  email,
  onSubmit,
}: StepProps & { email: string; onSubmit: () => void }) {
  const { t } = useTranslation();

  const { signOut, isSigningOut } = useSignOut();
  return (
    <>
      <DisplayNameField
        control={control}
        name="displayName"
        enterKeyHint="next"
        onSubmitEditing={onSubmit}
      />
      <Column gap="none" style={styles.account}>
        <Text variant="secondary" centered>
          {t('onboarding.name.signedInAs', { email: formatEmail(email) })}
        </Text>
        <Button
          compact
          variant="plain"
          label={t('onboarding.name.switchAccount')}
          loading={isSigningOut}
          onPress={() => void signOut()}
        />
      </Column>
    </>
  );
}

function PlaceField({ control, name }: StepProps & { name: 'home' | 'work' }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [isSearching, setIsSearching] = useState(false);
  return (
    <>
      <ListRow
        icon={waypointIcons[name]}
        iconTone={field.value ? 'primary' : 'neutral'}
        title={t(`common.${name}`)}
        subtitle={field.value?.address ?? t('profile.places.addAddress')}
        chevron
        divider={name === 'home'}
        onPress={() => setIsSearching(true)}
      />
      <PlaceSearchModal
        visible={isSearching}
        title={t(`common.${name}`)}
        showsCurrentLocation={false}
        showsSavedPlaces={false}
        onClose={() => setIsSearching(false)}
        onSelect={waypoint => {
          field.onChange(toPlaceLocation(waypoint));
          setIsSearching(false);
        }}
      />
    </>
  );
}

export function PlacesStep({ control }: StepProps) {
  const { t } = useTranslation();
  const [home, work] = useWatch({ control, name: ['home', 'work'] });
  return (
    <Column gap="md">
      <Card style={styles.places}>
        <PlaceField control={control} name="home" />
        <PlaceField control={control} name="work" />
      </Card>
      <PlacePreview home={home} work={work} />
      <Banner icon={Lock} message={t('onboarding.places.privacy')} />
    </Column>
  );
}

export function ModesStep({ control }: StepProps) {
  const { field } = useController({
    control,
    name: 'defaultModes',
  });
  return <ModeChecklist modes={field.value} onChange={field.onChange} />;
}

const LOCATION_BENEFITS = [
  { key: 'trips', icon: waypointIcons.currentLocation },
  { key: 'stations', icon: waypointIcons.station },
  { key: 'privacy', icon: Lock },
] as const;

export function LocationStep() {
  const { t } = useTranslation();
  return (
    <Card>
      {LOCATION_BENEFITS.map(({ key, icon }) => (
        <Row key={key} gap="md" style={styles.benefit}>
          <IconCircle icon={icon} tone="primary" size={44} />
          <Column fill>
            <Text>{t(`onboarding.location.${key}`)}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  account: { marginTop: 'auto' },
  places: { gap: 0, paddingVertical: spacing.xs },
  benefit: { paddingVertical: spacing.xs },
});
