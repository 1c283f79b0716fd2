// The state of a public transport time, told by icon, words and colour.
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import type { LiveState } from '../../helpers/liveStatus';
import type { ColorName } from '../../theme';
import type { IconComponent } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Row } from './Stack';
import { Text } from './Text';

interface LiveStatusProps {
  state: LiveState;
  delayMin?: number;
}

export const liveStateColors: Record<LiveState, ColorName> = {
  onTime: 'success',
  delayed: 'warning',
  cancelled: 'error',
  noLiveData: 'secondaryText',
};

const STATE_ICONS: Record<LiveState, IconComponent> = {
  onTime: Radio,
  delayed: Radio,
  cancelled: CircleX,
  noLiveData: Clock,
};

export function LiveStatus({ state, delayMin = 0 }: LiveStatusProps) {
  const { t } = useTranslation();
  const color = liveStateColors[state];
  return (
    <Row gap="xs">
      <InlineIcon icon={STATE_ICONS[state]} size={14} color={color} />
      <Text variant="secondary" color={color}>
        {t(`common.live.${state}`, { minutes: delayMin })}
      </Text>
    </Row>
  );
}
