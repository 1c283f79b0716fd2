// Profile: saved places, preferences, notifications, help and the account.
import Database from 'lucide-react-native/icons/database';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorBanner,
  ErrorState,
  ListRow,
  ModalSheet,
  OfflineBanner,
  Screen,
  Section,
  SkeletonRows,
} from '../../components/common';
import { AccountSection } from '../../components/profile/AccountSection';
import { DataCredits } from '../../components/profile/DataCredits';
import { NotificationsSection } from '../../components/profile/NotificationsSection';
import { PreferencesSection } from '../../components/profile/PreferencesSection';
import { ProfileHeader } from '../../components/profile/ProfileHeader';
import { SavedPlacesSection } from '../../components/profile/SavedPlacesSection';
import { useProfile } from '../../hooks/account/useProfile';
import { useIsOffline } from '../../hooks/common/useConnection';
import type { RootScreenProps } from '../../navigation/types';

export function ProfileScreen({ navigation }: RootScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { user, error, refetch, updatePreferences, saveError } = useProfile();
  const [areCreditsOpen, setAreCreditsOpen] = useState(false);
  return (
    <Screen
      title={t('common.profile')}
      onBack={navigation.goBack}
      footer={
        saveError && (
          <ErrorBanner title={t('profile.notSaved')} error={saveError} />
        )
      }
    >
      {!user &&
        (error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonRows rowCount={6} />
        ))}
      {user && (
        <>
          {isOffline && <OfflineBanner />}
          <ProfileHeader user={user} />
          <SavedPlacesSection
            user={user}
            onOpen={params => navigation.navigate('SavedPlace', params)}
          />
          <PreferencesSection
            defaultModes={user.defaultModes}
            onSaveModes={defaultModes =>
              void updatePreferences({ defaultModes })
            }
          />
          <NotificationsSection
            user={user}
            onChange={changes => void updatePreferences(changes)}
          />
        </>
      )}
      <Section title={t('profile.about')}>
        <ListRow
          icon={LifeBuoy}
          title={t('support.title')}
          chevron
          onPress={() => navigation.navigate('Support')}
        />
        <ListRow
          icon={Database}
          title={t('profile.credits.title')}
          chevron
          divider={false}
          onPress={() => setAreCreditsOpen(true)}
        />
        <ModalSheet
          visible={areCreditsOpen}
          title={t('profile.credits.title')}
          onClose={() => setAreCreditsOpen(false)}
        >
          <DataCredits />
        </ModalSheet>
      </Section>
      <AccountSection companyName={user?.company?.name} />
    </Screen>
  );
}
