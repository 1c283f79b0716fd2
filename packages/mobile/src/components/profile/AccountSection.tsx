// The company, and the two confirmed actions that end the session.
import Building from 'lucide-react-native/icons/building';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountDeletion, useSignOut } from '../../hooks/account/useAccount';
import { ConfirmDialog, ListRow, Section } from '../common';

export function AccountSection({ companyName }: { companyName?: string }) {
  const { t } = useTranslation();
  const { signOut, isSigningOut } = useSignOut();
  const { deleteAccount, isDeleting, error, clearError } = useAccountDeletion();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deletion' | null>(
    null
  );
  const closeDialog = (): void => {
    setOpenDialog(null);
    clearError();
  };
  return (
    <Section title={t('profile.account')}>
      {!!companyName && (
        <ListRow
          icon={Building}
          title={t('profile.company')}
          subtitle={companyName}
        />
      )}
      <ListRow
        icon={LogOut}
        destructive
        title={t('profile.signOut.action')}
        onPress={() => setOpenDialog('signOut')}
      />
      <ListRow
        icon={Trash}
        destructive
        divider={false}
        title={t('profile.deletion.action')}
        onPress={() => setOpenDialog('deletion')}
      />
      <ConfirmDialog
        visible={openDialog === 'signOut'}
        destructive
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.action')}
        loading={isSigningOut}
        onConfirm={() => void signOut()}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        visible={openDialog === 'deletion'}
        destructive
        title={t('profile.deletion.title')}
        message={t('profile.deletion.message')}
        confirmLabel={t('profile.deletion.action')}
        loading={isDeleting}
        error={error}
        onConfirm={() => void deleteAccount()}
        onCancel={closeDialog}
      />
    </Section>
  );
}
