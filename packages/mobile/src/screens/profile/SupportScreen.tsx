// Support: the form for a new ticket with the support hours, and the user's tickets.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  DiscardChangesDialog,
  ErrorBanner,
  OfflineBanner,
  Screen,
  SegmentedControl,
} from '../../components/common';
import { SupportHoursCard } from '../../components/support/SupportHoursCard';
import { TicketForm } from '../../components/support/TicketForm';
import { TicketList } from '../../components/support/TicketList';
import { formatEmail } from '../../helpers/email';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useSupportHours } from '../../hooks/account/useSupport';
import { useTicketForm } from '../../hooks/account/useTicketForm';
import { useIsOffline } from '../../hooks/common/useConnection';
import type { RootScreenProps } from '../../navigation/types';

const SECTIONS = ['form', 'tickets'] as const;

interface SupportView {
  section: (typeof SECTIONS)[number];
  confirmsTicket?: boolean;
}

export function SupportScreen({ navigation }: RootScreenProps<'Support'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const user = useCurrentUser();
  const hours = useSupportHours();
  const [{ section, confirmsTicket }, setView] = useState<SupportView>({
    section: 'form',
  });
  const form = useTicketForm(() =>
    setView({ section: 'tickets', confirmsTicket: true })
  );

  const footer = section === 'form' && (
    <>
      <ErrorBanner error={form.sendError} />
      <Button
        label={t(form.sendError ? 'common.retry' : 'support.send')}
        loading={form.isSending}
        onPress={form.sendTicket}
      />
    </>
  );

  return (
    <Screen
      title={t('support.title')}
      onBack={navigation.goBack}
      toolbar={
        <SegmentedControl
          options={SECTIONS.map(value => ({
            value,
            label: t(`support.sections.${value}`),
          }))}
          value={section}
          onChange={value => setView({ section: value })}
        />
      }
      footer={footer}
      scroll={section === 'form'}
    >
      {section === 'form' ? (
        <>
          {isOffline && !form.sendError && <OfflineBanner />}
          <TicketForm form={form} />
          {hours && <SupportHoursCard hours={hours} />}
        </>
      ) : (
        <TicketList
          header={
            confirmsTicket && (
              <Banner
                tone="success"
                icon={CircleCheck}
                message={t('support.sent', {
                  email: user && formatEmail(user.email),
                })}
              />
            )
          }
          onCreate={() => setView({ section: 'form' })}
        />
      )}
      <DiscardChangesDialog hasUnsavedChanges={form.hasInput} />
    </Screen>
  );
}
