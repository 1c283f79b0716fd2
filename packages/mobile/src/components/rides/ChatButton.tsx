// A round button that opens a booking's chat and shows its unread count.
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFirstName } from '../../helpers/rides';
import type { Booking } from '../../services/generated';
import { createStyles, radii, spacing } from '../../theme';
import { IconButton, Text } from '../common';

export function ChatButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { unreadCount } = booking.chatThread;
  const label = t('rideDetail.messagePerson', {
    name: getFirstName(booking.passenger.displayName),
  });
  return (
    <View>
      <IconButton
        variant="tinted"
        color="primary"
        icon={MessageCircle}
        label={
          unreadCount > 0
            ? `${label}, ${t('rides.newMessages', { count: unreadCount })}`
            : label
        }
        onPress={() => navigation.navigate('Chat', { bookingId: booking.id })}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="caption" color="onPrimary" allowFontScaling={false}>
            {unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  count: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
