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
  onSubmit: (time: SearchTime | null) => void;
  onClose: () => void;
}

export function SearchTimeSheet({
  time,
  onSubmit,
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
          { value: 'depart', label: t('plan.time.depart') },
          { value: 'arrive', label: t('plan.time.arrive') },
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
        <Button
          label={t('plan.time.now')}
          variant="plain"
          onPress={() => onSubmit(null)}
        />
      </Column>
    </ModalSheet>
  );
}
