// Chat: the thread between the driver and the passenger of one booking.
import CarFront from 'lucide-react-native/icons/car-front';
import { useTranslation } from 'react-i18next';
import { Composer } from '../../components/chat/Composer';
import { MessageList } from '../../components/chat/MessageList';
import { Divider, IconButton, Screen } from '../../components/common';
import {
  getCounterpart,
  getFirstName,
  getShortName,
} from '../../helpers/rides';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useChat } from '../../hooks/rides/useChat';
import type { RootScreenProps } from '../../navigation/types';

export function ChatScreen({ navigation, route }: RootScreenProps<'Chat'>) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const chat = useChat(route.params.bookingId);
  const { booking } = chat;
  const counterpartName = booking && getCounterpart(booking).displayName;

  return (
    <Screen
      scroll={false}
      title={counterpartName ?? t('chat.title')}
      subtitle={
        booking &&
        `${formatDayAndTime(booking.pickupAt)} · ${getShortName(booking.pickup.name)}`
      }
      onBack={navigation.goBack}
      headerRight={
        booking && (
          <IconButton
            variant="tinted"
            color="primary"
            icon={CarFront}
            label={t('chat.openRide')}
            onPress={() =>
              navigation.navigate(
                'RideDetail',
                { offerId: booking.offerId },
                { pop: true, merge: true }
              )
            }
          />
        )
      }
      footer={
        chat.history.items && (
          <Composer blocker={chat.sendingBlocker} onSend={chat.sendMessage} />
        )
      }
    >
      <Divider />
      <MessageList
        chat={chat}
        counterpartName={getFirstName(counterpartName ?? '')}
      />
    </Screen>
  );
}
