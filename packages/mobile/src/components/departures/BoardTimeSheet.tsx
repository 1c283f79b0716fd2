// Chooses the time from which the board lists departures.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/common/useNow';
import { Button, Column, DateTimeInput, ModalSheet } from '../common';

interface BoardTimeSheetProps {
  time?: string;
  /** Receives undefined for now, and for a time in the past. */
  onSelect: (time: string | undefined) => void;
  onClose: () => void;
}

export function BoardTimeSheet({
  time,
  onSelect,
  onClose,
}: BoardTimeSheetProps) {
  const { t } = useTranslation();
  const now = useNow();
  const [draft, setDraft] = useState(() => new Date(time ?? now));
  return (
    <ModalSheet visible title={t('departures.timeTitle')} onClose={onClose}>
      <DateTimeInput
        value={draft}
        onChange={setDraft}
        minimumDate={new Date(now)}
      />
      <Column>
        <Button
          label={t('departures.showDepartures')}
          onPress={() =>
            onSelect(draft.getTime() > now ? draft.toISOString() : undefined)
          }
        />
        <Button
          variant="plain"
          label={t('departures.now')}
          onPress={() => onSelect(undefined)}
        />
      </Column>
    </ModalSheet>
  );
}
