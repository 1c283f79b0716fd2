// The round avatar button on each tab, which opens Profile.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { createStyles, floatingShadow, radii } from '../../theme';
import { Avatar } from './Avatar';
import { Touchable } from './Touchable';

export function ProfileButton({ floating }: { floating?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <Touchable
      role="button"
      aria-label={t('common.profile')}
      onPress={() => navigation.navigate('Profile')}
      style={floating && styles.floating}
    >
      <Avatar name={user?.displayName} size={floating ? 40 : undefined} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  floating: {
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.card,
    ...floatingShadow,
  },
}));
