// The device's date and time picker, in Vienna time and the app's language and colours.
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters, type DateTimePickerProps } from '../../adapters';
import { TIME_ZONE } from '../../helpers/time';
import { useTheme } from '../../theme';

type DateTimeInputProps = Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'onChange' | 'minimumDate'
>;

export function DateTimeInput(props: DateTimeInputProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDeviceAdapters();
  const { colors, isDark } = useTheme();
  return (
    <DateTimePicker
      {...props}
      timeZone={TIME_ZONE}
      locale={t('common.locale')}
      colorScheme={isDark ? 'dark' : 'light'}
      colors={{
        accent: colors.primary,
        text: colors.text,
        fieldBackground: colors.secondaryBackground,
      }}
      labels={{ date: t('common.date'), time: t('common.time') }}
    />
  );
}
