// Picks the time around which to find a ride.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchTime } from '../../helpers/routeSearch';
import { Button, DateTimeInput, ModalSheet, SegmentedControl } from '../common';

interface RideTimeSheetProps {
  time: SearchTime;
  onSubmit: (time: SearchTime) => void;
  onClose: () => void;
}

export function RideTimeSheet({ time, onSubmit, onClose }: RideTimeSheetProps) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(time.kind);
  const [date, setDate] = useState(new Date(time.at));
  return (
    <ModalSheet visible title={t('rides.time.title')} onClose={onClose}>
      <SegmentedControl
        options={[
          { value: 'depart', label: t('rides.time.depart') },
          { value: 'arrive', label: t('rides.time.arrive') },
        ]}
        value={kind}
        onChange={setKind}
      />
      <DateTimeInput value={date} onChange={setDate} />
      <Button
        label={t('common.done')}
        onPress={() => {
          onSubmit({ kind, at: date.toISOString() });
          onClose();
        }}
      />
    </ModalSheet>
  );
}
