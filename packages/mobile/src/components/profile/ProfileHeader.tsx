// The user's avatar, name and e-mail address, and the sheet that edits the name.
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisplayNameForm } from '../../hooks/account/useProfile';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import type { User } from '../../services/generated';
import {
  Avatar,
  Banner,
  Button,
  Column,
  IconButton,
  ModalSheet,
  Row,
  Text,
  TextField,
} from '../common';

function DisplayNameForm({
  displayName,
  onSaved,
}: {
  displayName: string;
  onSaved: () => void;
}) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { field, fieldState, submitForm, isSaving, saveError } =
    useDisplayNameForm(displayName, onSaved);
  return (
    <>
      <TextField
        autoFocus
        label={t('profile.name.label')}
        hint={t('profile.name.hint')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
        error={fieldState.error?.message}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      {saveError && (
        <Banner tone="error" message={getErrorMessage(saveError)} />
      )}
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
          <Text variant="secondary" numberOfLines={2}>
            {user.email}
          </Text>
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
