// The offer's meeting point and destination.
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getShortName } from '../../helpers/rides';
import { useSavedPlaces } from '../../hooks/account/useSavedPlaces';
import { spacing } from '../../theme';
import {
  Card,
  Column,
  Divider,
  IconButton,
  Row,
  Section,
  Text,
  Touchable,
} from '../common';
import { waypointIcons } from '../placeSearch/waypointIcons';
import { EndpointDot } from '../plan/EndpointDot';
import { StopPicker } from '../rides/StopPicker';
import { FieldError, type ControlProps } from './FormControls';

type End = 'origin' | 'destination';

export function RouteFields({ control }: ControlProps) {
  const { t } = useTranslation();
  const { work } = useSavedPlaces();
  const [editedEnd, setEditedEnd] = useState<End | null>(null);
  const ends = {
    origin: useController({ control, name: 'origin' }),
    destination: useController({ control, name: 'destination' }),
  };

  const swapEnds = (): void => {
    const { origin, destination } = ends;
    const previousOrigin = origin.field.value;
    origin.field.onChange(destination.field.value);
    destination.field.onChange(previousOrigin);
  };

  const renderEnd = (end: End) => {
    const { field, fieldState } = ends[end];
    return (
      <Touchable
        role="button"
        onPress={() => setEditedEnd(end)}
        style={styles.end}
      >
        <EndpointDot endpoint={end === 'origin' ? 'from' : 'to'} />
        <Column gap="none" fill>
          <Text variant="secondary">{t(`offerForm.${end}`)}</Text>
          <Text variant="bodyStrong" color={field.value ? 'text' : 'primary'}>
            {field.value
              ? getShortName(field.value.name)
              : t('offerForm.choose')}
          </Text>
          <FieldError error={fieldState.error} />
        </Column>
      </Touchable>
    );
  };

  return (
    <Section title={t('offerForm.route')} gap="sm">
      <Card style={styles.card}>
        <Row gap="xs">
          <Column gap="none" fill>
            {renderEnd('origin')}
            <Divider />
            {renderEnd('destination')}
          </Column>
          <IconButton
            icon={ArrowUpDown}
            color="primary"
            label={t('offerForm.swap')}
            onPress={swapEnds}
          />
        </Row>
      </Card>
      <Text variant="secondary">{t('offerForm.privacy')}</Text>
      {editedEnd && (
        <StopPicker
          title={t(`offerForm.${editedEnd}`)}
          hint={t('offerForm.privacy')}
          near={ends[editedEnd].field.value ?? undefined}
          suggestion={
            work && {
              point: { lat: work.lat, lon: work.lon, name: work.address },
              note: work.name,
              icon: waypointIcons.work,
            }
          }
          onSelect={ends[editedEnd].field.onChange}
          onClose={() => setEditedEnd(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingRight: spacing.xs },
  end: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
