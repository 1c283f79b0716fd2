// What the driver said about the ride: note, seats, flexibility and audience.
import Armchair from 'lucide-react-native/icons/armchair';
import Building from 'lucide-react-native/icons/building';
import CarFront from 'lucide-react-native/icons/car-front';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OfferDetail } from '../../services/generated';
import { Column, InlineIcon, Row, Text } from '../common';

export function RideFacts({ offer }: { offer: OfferDetail }) {
  const { t } = useTranslation();
  const isOwn = offer.availability === 'own';
  const { companyName } = offer.driver;
  const facts = [
    { icon: MessageSquareText, text: offer.note },
    { icon: CarFront, text: isOwn && offer.carText },
    {
      icon: Armchair,
      text:
        offer.state !== 'cancelled' &&
        t('rideDetail.seats', {
          left: offer.seatsLeft,
          count: offer.seatsTotal,
        }),
    },
    {
      icon: Clock,
      text:
        offer.flexMin > 0 &&
        t('rideDetail.flexible', { minutes: offer.flexMin }),
    },
    {
      icon: Route,
      text:
        isOwn &&
        offer.maxDetourMin > 0 &&
        t('rideDetail.maxDetour', { minutes: offer.maxDetourMin }),
    },
    { icon: Repeat, text: offer.seriesId !== null && t('rides.weekly') },
    {
      icon: Building,
      text: offer.companyOnly
        ? t('rideDetail.companyOnly', { company: companyName })
        : !isOwn && companyName,
    },
  ];
  return (
    <Column gap="md">
      {facts.map(
        ({ icon, text }, index) =>
          !!text && (
            <Row key={index} gap="md">
              <InlineIcon
                icon={icon}
                size={20}
                textVariant="body"
                color="secondaryText"
              />
              <Text style={styles.text}>{text}</Text>
            </Row>
          )
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
