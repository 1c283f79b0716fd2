// One ticket with its status. A tap expands a long text.
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Hash from 'lucide-react-native/icons/hash';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import type { SupportTicket } from '../../services/generated';
import {
  Badge,
  Card,
  Column,
  IconCircle,
  IconNote,
  Row,
  Text,
} from '../common';

const CATEGORY_ICONS = {
  question: CircleQuestionMark,
  suggestion: Lightbulb,
  problem: TriangleAlert,
};
const COLLAPSED_LINE_COUNT = 4;

export function TicketCard({ ticket }: { ticket: SupportTicket }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const isOpen = ticket.state === 'open';
  return (
    <Card
      testID="ticket"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Row gap="md">
        {!isLargeText && <IconCircle icon={CATEGORY_ICONS[ticket.category]} />}
        <Row fill wrap spread gap="xs">
          <Column gap="none">
            <Text variant="headline">
              {t(`support.categories.${ticket.category}`)}
            </Text>
            <Text variant="secondary" tabular>
              {formatDayAndTime(ticket.createdAt)}
            </Text>
          </Column>
          <Badge
            tone={isOpen ? 'primary' : 'success'}
            label={t(`support.states.${ticket.state}`)}
          />
        </Row>
      </Row>
      <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {ticket.text}
      </Text>
      <Column>
        <IconNote
          icon={Hash}
          text={t('support.reference', { reference: ticket.reference })}
        />
        {ticket.attachmentUri !== null && (
          <IconNote icon={Paperclip} text={t('support.screenshot.attached')} />
        )}
        {isOpen && ticket.isOutsideSupportHours && (
          <IconNote icon={Clock} text={t('support.nextBusinessDay')} />
        )}
        {!isOpen && <IconNote icon={MailCheck} text={t('support.answered')} />}
      </Column>
    </Card>
  );
}
