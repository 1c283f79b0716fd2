// Picks the departure or arrival time of a search.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchTime } from '../../helpers/routeSearch';
import { MINUTE_MS } from '../../helpers/time';
import { useNow } from '../../hooks/common/useNow';
import {
  Button,
  Column,
  DateTimeInput,
  ModalSheet,
  SegmentedControl,
} from '../common';

interface SearchTimeSheetProps {
  time: SearchTime | null;
  kindLabels: Record<SearchTime['kind'], string>;
  onSubmit: (time: SearchTime) => void;
  /** Adds the "Leave now" button. */
  onReset?: () => void;
  onClose: () => void;
}

export function SearchTimeSheet({
  time,
  kindLabels,
  onSubmit,
  onReset,
  onClose,
}: SearchTimeSheetProps) {
  const { t } = useTranslation();
  const now = useNow();
  const [kind, setKind] = useState(time?.kind ?? 'depart');
  const [date, setDate] = useState(
    new Date(time?.at ?? Math.ceil(now / MINUTE_MS) * MINUTE_MS)
  );
  return (
    <ModalSheet visible title={t('plan.time.title')} onClose={onClose}>
      <SegmentedControl
        options={[
          { value: 'depart', label: kindLabels.depart },
          { value: 'arrive', label: kindLabels.arrive },
        ]}
        value={kind}
        onChange={setKind}
      />
      <DateTimeInput value={date} onChange={setDate} />
      <Column>
        <Button
          label={t('common.done')}
          onPress={() => onSubmit({ kind, at: date.toISOString() })}
        />
        {onReset && (
          <Button
            label={t('plan.time.now')}
            variant="plain"
            onPress={onReset}
          />
        )}
      </Column>
    </ModalSheet>
  );
}
