// When the offer departs, and how it repeats.
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateTimePickerProps } from '../../adapters';
import { getDefaultReturn, isReturnOnNextDay } from '../../helpers/offerForm';
import { ALL_WEEKDAYS, formatWeekday } from '../../helpers/weekdays';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import {
  Column,
  DateTimeInput,
  Row,
  Section,
  Text,
  Touchable,
} from '../common';
import {
  FieldError,
  MinutesField,
  SwitchField,
  type ControlProps,
} from './FormControls';

export type OfferFormMode = 'create' | 'offer' | 'series';

function TimeField({
  control,
  name,
  label,
  mode,
  onChange,
}: ControlProps & {
  name: 'departAt' | 'returnAt';
  label: string;
  mode: DateTimePickerProps['mode'];
  onChange?: (value: string) => void;
}) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column testID={name}>
      <Text variant="label">{label}</Text>
      <DateTimeInput
        mode={mode}
        value={new Date(field.value)}
        onChange={date => {
          field.onChange(date.toISOString());
          onChange?.(date.toISOString());
        }}
      />
      <FieldError error={fieldState.error} />
    </Column>
  );
}

function WeekdaysField({ control }: ControlProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const locale = t('common.locale');
  const toggleWeekday = (toggled: number): void =>
    field.onChange(
      ALL_WEEKDAYS.filter(
        weekday => field.value.includes(weekday) !== (weekday === toggled)
      )
    );
  return (
    <Column gap="xs">
      <Row gap="none">
        {ALL_WEEKDAYS.map(weekday => {
          const isSelected = field.value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatWeekday(weekday, locale, 'long')}
              onPress={() => toggleWeekday(weekday)}
              style={styles.touchArea}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <Text
                  variant="secondary"
                  color={isSelected ? 'onPrimary' : 'text'}
                  maxFontSizeMultiplier={1.2}
                >
                  {formatWeekday(weekday, locale)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
      <FieldError error={fieldState.error} />
    </Column>
  );
}

export function ScheduleFields({
  control,
  mode,
}: ControlProps & { mode: OfferFormMode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isWeekly, hasReturn, departAt, returnAt] = useWatch({
    control,
    name: ['isWeekly', 'hasReturn', 'departAt', 'returnAt'],
  });
  const returnField = useController({ control, name: 'returnAt' }).field;
  // The suggested return time follows the departure until it is shown.
  const suggestReturn = (changedDepartAt: string): void =>
    returnField.onChange(getDefaultReturn(changedDepartAt));
  const startsSeries = isWeekly && mode === 'create';
  return (
    <Section title={t('offerForm.when')} gap="md">
      <TimeField
        control={control}
        name="departAt"
        label={t(`offerForm.${startsSeries ? 'firstDeparture' : 'departure'}`)}
        mode={mode === 'series' ? 'time' : 'dateTime'}
        onChange={hasReturn ? undefined : suggestReturn}
      />
      <MinutesField
        control={control}
        name="flexMin"
        zeroLabel={t('offerForm.exact')}
      />
      {mode !== 'offer' && (
        <Column gap="none">
          {mode === 'create' && (
            <SwitchField
              control={control}
              name="isWeekly"
              title={t('offerForm.isWeekly')}
              subtitle={isWeekly ? t('offerForm.isWeeklyHint') : undefined}
            />
          )}
          {isWeekly && (
            <>
              {mode === 'series' && (
                <Text variant="label" style={styles.weekdaysLabel}>
                  {t('offerForm.weekdays')}
                </Text>
              )}
              <WeekdaysField control={control} />
              <SwitchField
                control={control}
                name="skipsHolidays"
                title={t('offerForm.skipsHolidays')}
              />
              <SwitchField
                control={control}
                name="hasReturn"
                title={t('offerForm.hasReturn')}
              />
              {hasReturn && (
                <TimeField
                  control={control}
                  name="returnAt"
                  label={t(
                    `offerForm.${isReturnOnNextDay(departAt, returnAt) ? 'returnNextDay' : 'returnAt'}`
                  )}
                  mode="time"
                />
              )}
            </>
          )}
        </Column>
      )}
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  weekdaysLabel: { paddingBottom: spacing.xs },
  touchArea: { flex: 1, height: MIN_TOUCH_SIZE, padding: 2 },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.neutralSurface,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
