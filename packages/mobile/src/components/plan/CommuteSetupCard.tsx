// Replaces the commute card until both home and work are saved.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { Button, Card, Column, Text } from '../common';

export function CommuteSetupCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  if (!user || (user.homePlaceId && user.workPlaceId)) {
    return null;
  }
  const role = user.homePlaceId ? 'work' : 'home';
  return (
    <Card>
      <Column gap="xs">
        <Text variant="headline" role="heading">
          {t('onboarding.places.title')}
        </Text>
        <Text color="secondaryText">{t('onboarding.places.message')}</Text>
      </Column>
      <Button
        variant="secondary"
        label={t(`rides.missingPlace.${role}`)}
        onPress={() => navigation.navigate('SavedPlace', { role })}
      />
    </Card>
  );
}
