// The user's avatar, name and e-mail address, and the sheet that edits the name.
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../helpers/email';
import { useDisplayNameForm } from '../../hooks/account/useProfile';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import type { User } from '../../services/generated';
import {
  Avatar,
  Button,
  Column,
  ErrorBanner,
  IconButton,
  ModalSheet,
  Row,
  Text,
} from '../common';
import { DisplayNameField } from './DisplayNameField';

function DisplayNameForm({
  displayName,
  onSaved,
}: {
  displayName: string;
  onSaved: () => void;
}) {
  const { t } = useTranslation();
  const { control, submitForm, isSaving, saveError } = useDisplayNameForm(
    displayName,
    onSaved
  );
  return (
    <>
      <DisplayNameField
        autoFocus
        control={control}
        name="displayName"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={saveError} />
      <Button
        label={t('common.save')}
        loading={isSaving}
        onPress={submitForm}
      />
    </>
  );
}

export function ProfileHeader({ user }: { user: User }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = (): void => setIsEditing(false);
  return (
    <>
      <Row gap="md">
        {!isLargeText && <Avatar name={user.displayName} size={60} />}
        <Column gap="none" fill>
          <Text variant="title">{user.displayName}</Text>
          <Text variant="secondary">{formatEmail(user.email)}</Text>
        </Column>
        <IconButton
          icon={Pencil}
          variant="tinted"
          color="primary"
          label={t('profile.name.edit')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      <ModalSheet
        visible={isEditing}
        title={t('profile.name.edit')}
        onClose={closeSheet}
      >
        <DisplayNameForm displayName={user.displayName} onSaved={closeSheet} />
      </ModalSheet>
    </>
  );
}
