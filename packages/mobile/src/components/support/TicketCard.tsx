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
import type { SupportTicket } from '../../services/generated';
import {
  Badge,
  Card,
  Column,
  Icon,
  IconCircle,
  Row,
  Text,
  type IconComponent,
} from '../common';

const CATEGORY_ICONS = {
  question: CircleQuestionMark,
  suggestion: Lightbulb,
  problem: TriangleAlert,
};
const COLLAPSED_LINE_COUNT = 4;

function TicketNote({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <Row>
      <Icon icon={icon} size={16} color="secondaryText" />
      <Column fill>
        <Text variant="secondary">{text}</Text>
      </Column>
    </Row>
  );
}

export function TicketCard({ ticket }: { ticket: SupportTicket }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const isOpen = ticket.state === 'open';
  return (
    <Card
      testID="ticket"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Row gap="md">
        <IconCircle icon={CATEGORY_ICONS[ticket.category]} />
        <Column gap="none" fill>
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
      <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {ticket.text}
      </Text>
      <Column>
        <TicketNote
          icon={Hash}
          text={t('support.reference', { reference: ticket.reference })}
        />
        {ticket.attachmentUri !== null && (
          <TicketNote
            icon={Paperclip}
            text={t('support.screenshot.attached')}
          />
        )}
        {isOpen && ticket.isOutsideSupportHours && (
          <TicketNote icon={Clock} text={t('support.nextBusinessDay')} />
        )}
        {!isOpen && (
          <TicketNote icon={MailCheck} text={t('support.answered')} />
        )}
      </Column>
    </Card>
  );
}
