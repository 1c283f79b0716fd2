// A chat's messages, newest at the bottom, with its loading, error and empty states.
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { getDayOffset } from '../../helpers/time';
import type { ChatState } from '../../hooks/rides/useChat';
import { radii, spacing } from '../../theme';
import { EmptyState, ErrorState, Skeleton, SkeletonGroup } from '../common';
import { MessageBubble, PendingBubble } from './MessageBubble';

export function MessageList({
  chat,
  counterpartName,
}: {
  chat: ChatState;
  counterpartName: string;
}) {
  const { t } = useTranslation();
  const { history, pendingMessages } = chat;
  const messages = history.items;

  if (!messages) {
    return history.error ? (
      <ErrorState
        error={history.error}
        onRetry={() => void history.refetch()}
      />
    ) : (
      <View style={[styles.content, styles.loading]}>
        <SkeletonGroup>
          <Skeleton width="65%" height={60} radius={radii.lg} />
          <View style={styles.ownSide}>
            <Skeleton width="50%" height={38} radius={radii.lg} />
          </View>
          <Skeleton width="40%" height={38} radius={radii.lg} />
        </SkeletonGroup>
      </View>
    );
  }
  if (messages.length + pendingMessages.length === 0) {
    return (
      <View style={styles.empty}>
        <EmptyState
          icon={MessageCircle}
          title={t('chat.empty.title')}
          message={
            chat.sendingBlocker === 'closed' || !counterpartName
              ? undefined
              : t('chat.empty.message', { name: counterpartName })
          }
        />
      </View>
    );
  }
  return (
    <FlatList
      inverted
      data={[...pendingMessages, ...messages]}
      keyExtractor={message =>
        'id' in message ? message.id : message.clientMessageId
      }
      renderItem={({ item: message, index }) => {
        if (!('id' in message)) {
          const { text, clientMessageId } = message;
          return (
            <PendingBubble
              message={message}
              canRetry={!chat.sendingBlocker}
              onRetry={() => chat.sendMessage(text, clientMessageId)}
              onDiscard={() => chat.discardMessage(clientMessageId)}
            />
          );
        }
        const previous = messages[index - pendingMessages.length + 1];
        return (
          <MessageBubble
            message={message}
            isOwn={message.senderId === chat.userId}
            startsDay={
              !previous ||
              getDayOffset(message.createdAt, previous.createdAt) !== 0
            }
          />
        );
      }}
      onEndReached={history.loadMore}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  loading: { flex: 1, justifyContent: 'flex-end' },
  ownSide: { alignItems: 'flex-end' },
  empty: { flex: 1, justifyContent: 'center' },
});
