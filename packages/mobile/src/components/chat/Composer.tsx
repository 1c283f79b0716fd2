// The quick phrases and the input of a chat, or the reason why sending is disabled.
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput } from 'react-native';
import { countCharacters } from '../../hooks/common/formSchemas';
import {
  MAX_MESSAGE_LENGTH,
  type SendingBlocker,
} from '../../hooks/rides/useChat';
import {
  createStyles,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import {
  Banner,
  Chip,
  DiscardChangesDialog,
  IconButton,
  Row,
  Text,
} from '../common';

const PHRASES = ['late', 'here', 'onMyWay', 'thanks'] as const;

export function Composer({
  blocker,
  onSend,
}: {
  blocker: SendingBlocker | undefined;
  onSend: (text: string) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const isTooLong = countCharacters(text) > MAX_MESSAGE_LENGTH;

  if (blocker === 'closed') {
    return <Banner icon={Lock} message={t('chat.blockers.closed')} />;
  }
  return (
    <>
      {blocker && (
        <Text variant="secondary" role="status" centered>
          {t(`chat.blockers.${blocker}`)}
        </Text>
      )}
      <ScrollView
        horizontal
        scrollEnabled={!blocker}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.phrases}
        contentContainerStyle={styles.phrasesContent}
      >
        {PHRASES.map(phrase => (
          <Chip
            key={phrase}
            label={t(`chat.phrases.${phrase}`)}
            disabled={!!blocker}
            onPress={() => onSend(t(`chat.phrases.${phrase}`))}
          />
        ))}
      </ScrollView>
      <Row style={styles.inputRow}>
        <TextInput
          multiline
          accessibilityLabel={t('chat.placeholder')}
          accessibilityHint={blocker && t(`chat.blockers.${blocker}`)}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={t('chat.send')}
          disabled={!!blocker || text === '' || isTooLong}
          onPress={() => {
            onSend(text);
            setDraft('');
          }}
        />
      </Row>
      {isTooLong && (
        <Text variant="secondary" color="error" role="alert">
          {t('common.textTooLong', { limit: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
      <DiscardChangesDialog hasUnsavedChanges={text !== ''} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  phrases: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  phrasesContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  inputRow: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 3 * MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.secondaryBackground,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
}));
