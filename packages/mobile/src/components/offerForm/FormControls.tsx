// The offer form's small inputs, each bound to one field.
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {
  useController,
  type FieldError as FormError,
  type FieldPathByValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OfferFormValues } from '../../helpers/offerForm';
import { useFormMessage } from '../../hooks/common/useFormMessage';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import {
  MAX_SEAT_COUNT,
  MIN_SEAT_COUNT,
} from '../../hooks/rides/offerFormSchema';
import type { OfferFormState } from '../../hooks/rides/useOfferForm';
import { Chip, Column, IconButton, Row, SwitchRow, Text } from '../common';

export interface ControlProps {
  control: OfferFormState['control'];
}

type FieldProps<Value> = ControlProps & {
  name: FieldPathByValue<OfferFormValues, Value>;
};

const MINUTE_OPTIONS = [0, 5, 10, 15];

export function FieldError({ error }: { error: FormError | undefined }) {
  const message = useFormMessage(error?.message);
  return (
    !!message && (
      <Text variant="secondary" color="error" role="alert">
        {message}
      </Text>
    )
  );
}

export function MinutesField({
  control,
  name,
  zeroLabel,
}: ControlProps & { name: 'flexMin' | 'maxDetourMin'; zeroLabel: string }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const isLargeText = useIsLargeText();
  const label = t(`offerForm.${name}`);
  // The API accepts any number of minutes, so a saved value may lie between the options.
  const options = [...new Set([...MINUTE_OPTIONS, field.value])].sort(
    (first, second) => first - second
  );
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Row
        wrap
        gap="none"
        role="radiogroup"
        aria-label={label}
        style={styles.options}
      >
        {options.map(minutes => (
          <Chip
            key={minutes}
            role="radio"
            label={minutes ? t('offerForm.minutes', { minutes }) : zeroLabel}
            selected={minutes === field.value}
            onPress={() => field.onChange(minutes)}
            style={[styles.option, isLargeText && styles.halfWidth]}
          />
        ))}
      </Row>
    </Column>
  );
}

export function SeatStepper({ control }: ControlProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'seatsTotal' });
  return (
    <Row spread>
      <Text variant="listItem">{t('offerForm.seats')}</Text>
      <Row gap="lg">
        <IconButton
          variant="tinted"
          icon={Minus}
          label={t('offerForm.fewerSeats')}
          disabled={field.value <= MIN_SEAT_COUNT}
          onPress={() => field.onChange(field.value - 1)}
        />
        <Text variant="title" tabular aria-live="polite" testID="seat-count">
          {field.value}
        </Text>
        <IconButton
          variant="tinted"
          icon={Plus}
          label={t('offerForm.moreSeats')}
          disabled={field.value >= MAX_SEAT_COUNT}
          onPress={() => field.onChange(field.value + 1)}
        />
      </Row>
    </Row>
  );
}

export function SwitchField({
  control,
  name,
  ...rowProps
}: FieldProps<boolean> & { title: string; subtitle?: string }) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      {...rowProps}
      divider={false}
      value={field.value}
      onValueChange={field.onChange}
    />
  );
}

const styles = StyleSheet.create({
  options: { columnGap: 6 },
  option: { flexGrow: 1 },
  halfWidth: { flexBasis: '40%' },
});
