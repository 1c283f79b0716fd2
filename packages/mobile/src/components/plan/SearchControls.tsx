// The time pill and the sort selector above the results.
import ArrowDownNarrowWide from 'lucide-react-native/icons/arrow-down-narrow-wide';
import Clock from 'lucide-react-native/icons/clock';
import Leaf from 'lucide-react-native/icons/leaf';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteSort, SearchTime } from '../../helpers/routeSearch';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Chip, OptionSheet, Row } from '../common';

interface SearchControlsProps {
  time: SearchTime | null;
  sort: RouteSort;
  onEditTime: () => void;
  onSortChange: (sort: RouteSort) => void;
}

const SORT_OPTIONS = [
  { value: 'duration', icon: Timer },
  { value: 'sustainability', icon: Leaf },
  { value: 'transfers', icon: Shuffle },
] as const;

export function SearchControls({
  time,
  sort,
  onEditTime,
  onSortChange,
}: SearchControlsProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [isSortOpen, setIsSortOpen] = useState(false);
  const sortLabel = t(`plan.sort.${sort}`);
  return (
    <Row spread wrap gap="xs">
      <Chip
        dropdown
        icon={Clock}
        label={
          time
            ? t(`plan.time.selected.${time.kind}`, {
                time: formatTime(time.at),
              })
            : t('plan.time.now')
        }
        onPress={onEditTime}
      />
      <Chip
        icon={ArrowDownNarrowWide}
        label={sortLabel}
        aria-label={`${t('plan.sort.title')}: ${sortLabel}`}
        onPress={() => setIsSortOpen(true)}
      />
      <OptionSheet
        visible={isSortOpen}
        title={t('plan.sort.title')}
        options={SORT_OPTIONS.map(option => ({
          ...option,
          label: t(`plan.sort.${option.value}`),
          description: t(`plan.sort.descriptions.${option.value}`),
        }))}
        value={sort}
        onChange={onSortChange}
        onClose={() => setIsSortOpen(false)}
      />
    </Row>
  );
}
