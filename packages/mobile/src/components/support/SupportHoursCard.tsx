// The support hours, whether support is available now, and its phone number and address.
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeviceAdapters } from '../../adapters';
import type { SupportHours } from '../../services/generated';
import { Badge, Banner, Button, Card, Column, Row, Text } from '../common';

export function SupportHoursCard({ hours }: { hours: SupportHours }) {
  const { t } = useTranslation();
  const { linking } = useDeviceAdapters();
  const [unopenedContact, setUnopenedContact] = useState<string>();
  const { isOpen, opensAt, closesAt, phone, email } = hours;

  const openContact = (scheme: 'tel' | 'mailto', contact: string): void =>
    void linking
      .openUrl(`${scheme}:${contact.replace(/\s/g, '')}`)
      .catch(() => setUnopenedContact(contact));

  return (
    <Card>
      <Column gap="xs">
        <Row spread wrap>
          <Text variant="headline" role="heading">
            {t('support.hours.title')}
          </Text>
          <Badge
            tone={isOpen ? 'success' : 'neutral'}
            label={t(isOpen ? 'support.hours.open' : 'support.hours.closed')}
          />
        </Row>
        <Text variant="secondary">
          {t('support.hours.weekdays', { opensAt, closesAt })}
        </Text>
      </Column>
      <Row wrap>
        {!!phone && (
          <Button
            compact
            variant="secondary"
            icon={Phone}
            label={t('support.hours.call')}
            disabled={!isOpen}
            onPress={() => openContact('tel', phone)}
            style={styles.action}
          />
        )}
        <Button
          compact
          variant="secondary"
          icon={Mail}
          label={t('support.hours.email')}
          onPress={() => openContact('mailto', email)}
          style={styles.action}
        />
      </Row>
      {!!unopenedContact && (
        <Banner
          message={t('support.hours.openFailed', { contact: unopenedContact })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 110 } });
