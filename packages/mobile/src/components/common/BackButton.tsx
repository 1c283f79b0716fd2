// The button that leaves a screen or a step.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

interface BackButtonProps {
  floating?: boolean;
  onPress: () => void;
}

export function BackButton({ floating, onPress }: BackButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      variant={floating ? 'floating' : 'plain'}
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={onPress}
    />
  );
}
