// The notification switches. Turning one on asks for the system's permission.
import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../adapters';
import type { PatchedUserUpdateRequest, User } from '../../services/generated';
import { Banner, Section, SwitchRow } from '../common';

interface NotificationsSectionProps {
  user: User;
  onChange: (changes: PatchedUserUpdateRequest) => void;
}

export function NotificationsSection({
  user,
  onChange,
}: NotificationsSectionProps) {
  const { t } = useTranslation();
  const { notifications, linking } = useDeviceAdapters();
  const [isBlocked, setIsBlocked] = useState(false);

  const changeDeviceNotification = async (
    name: 'rideNotificationsEnabled' | 'chatNotificationsEnabled',
    isEnabled: boolean
  ): Promise<void> => {
    onChange({ [name]: isEnabled });
    if (isEnabled) {
      setIsBlocked(!(await notifications.requestPermission()));
    }
  };

  const openSettings = (): void => {
    setIsBlocked(false);
    void linking.openAppSettings();
  };

  return (
    <Section title={t('profile.notifications.title')}>
      <SwitchRow
        icon={Bell}
        title={t('profile.notifications.rides')}
        subtitle={t('profile.notifications.ridesHint')}
        value={user.rideNotificationsEnabled}
        onValueChange={value =>
          void changeDeviceNotification('rideNotificationsEnabled', value)
        }
      />
      <SwitchRow
        icon={MessageCircle}
        title={t('profile.notifications.chat')}
        value={user.chatNotificationsEnabled}
        onValueChange={value =>
          void changeDeviceNotification('chatNotificationsEnabled', value)
        }
      />
      <SwitchRow
        icon={Mail}
        title={t('profile.notifications.emails')}
        subtitle={t('profile.notifications.emailsHint')}
        divider={false}
        value={user.rideEmailsEnabled}
        onValueChange={rideEmailsEnabled => onChange({ rideEmailsEnabled })}
      />
      {isBlocked && (
        <Banner
          tone="warning"
          message={t('profile.notifications.blocked')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
    </Section>
  );
}
