// Picks the time by which the user has to be at work.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClockTime, resolveClockTime } from '../../helpers/time';
import { useNow } from '../../hooks/common/useNow';
import { Button, Column, DateTimeInput, ModalSheet, Text } from '../common';

interface WorkArrivalSheetProps {
  clockTime: string | null;
  onSubmit: (clockTime: string | null) => void;
  onClose: () => void;
}

const DEFAULT_CLOCK_TIME = '08:00';

export function WorkArrivalSheet({
  clockTime,
  onSubmit,
  onClose,
}: WorkArrivalSheetProps) {
  const { t } = useTranslation();
  const now = useNow();
  const [date, setDate] = useState(
    () => new Date(resolveClockTime(now, clockTime ?? DEFAULT_CLOCK_TIME))
  );
  return (
    <ModalSheet
      visible
      title={t('plan.commute.arrivalTitle')}
      onClose={onClose}
    >
      <Text color="secondaryText">{t('plan.commute.arrivalHint')}</Text>
      <DateTimeInput mode="time" value={date} onChange={setDate} />
      <Column>
        <Button
          label={t('common.save')}
          onPress={() => onSubmit(formatClockTime(date))}
        />
        {clockTime !== null && (
          <Button
            label={t('plan.commute.clearArrival')}
            variant="plain"
            onPress={() => onSubmit(null)}
          />
        )}
      </Column>
    </ModalSheet>
  );
}
