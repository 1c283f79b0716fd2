// A chat bubble, stored or still pending.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatClockTime, SECOND_MS } from '../../helpers/time';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useHasPassed } from '../../hooks/common/useHasPassed';
import type { ChatMessage } from '../../services/generated';
import type { PendingMessage } from '../../store/ridesSlice';
import { createStyles, radii, spacing } from '../../theme';
import { Button, Row, Text } from '../common';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10 * SECOND_MS;

const TEXT_COLORS = {
  own: ['onPrimary', 'onPrimary'],
  incoming: ['text', 'secondaryText'],
  failed: ['text', 'error'],
} as const;

interface BubbleProps {
  text: string;
  senderName: string;
  status: string;
  kind: keyof typeof TEXT_COLORS;
}

function Bubble({ text, senderName, status, kind }: BubbleProps) {
  const styles = useStyles();
  const [textColor, statusColor] = TEXT_COLORS[kind];
  return (
    <View
      accessible
      role="article"
      aria-label={`${senderName}: ${text}, ${status}`}
      style={[styles.bubble, styles[kind]]}
    >
      <Text selectable color={textColor} style={styles.text}>
        {text}
      </Text>
      <Text variant="caption" color={statusColor} tabular style={styles.status}>
        {status}
      </Text>
    </View>
  );
}

export const MessageBubble = memo(function MessageBubble({
  message,
  isOwn,
  startsDay,
}: {
  message: ChatMessage;
  isOwn: boolean;
  startsDay: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay } = useFormatters();
  return (
    <View>
      {startsDay && (
        <Text variant="secondary" centered style={styles.day}>
          {formatDay(message.createdAt)}
        </Text>
      )}
      <Bubble
        text={message.text}
        senderName={isOwn ? t('chat.you') : message.senderName}
        status={formatClockTime(message.createdAt)}
        kind={isOwn ? 'own' : 'incoming'}
      />
    </View>
  );
});

export function PendingBubble({
  message,
  canRetry,
  onRetry,
  onDiscard,
}: {
  message: PendingMessage;
  canRetry: boolean;
  onRetry: () => void;
  onDiscard: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasTimedOut = useHasPassed(message.sentAt + ACKNOWLEDGEMENT_TIMEOUT_MS);
  const hasFailed = hasTimedOut || message.isRefused;
  return (
    <View>
      <Bubble
        kind={hasFailed ? 'failed' : 'own'}
        text={message.text}
        senderName={t('chat.you')}
        status={t(hasFailed ? 'chat.failed' : 'chat.sending')}
      />
      {hasFailed && (
        <Row gap="none" wrap style={styles.actions}>
          <Button
            compact
            variant="plain"
            label={t('chat.discard')}
            onPress={onDiscard}
          />
          <Button
            compact
            variant="plain"
            label={t('common.retry')}
            disabled={!canRetry}
            onPress={onRetry}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    maxWidth: '82%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
    marginTop: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.secondaryBackground,
  },
  failed: { alignSelf: 'flex-end', backgroundColor: colors.errorSurface },
  text: { flexShrink: 1 },
  status: { marginLeft: 'auto', paddingBottom: 2 },
  day: { marginTop: spacing.lg, marginBottom: spacing.xs },
  actions: { justifyContent: 'flex-end' },
}));
