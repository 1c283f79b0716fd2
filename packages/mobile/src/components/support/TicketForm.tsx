// The fields of a new ticket: category, text and an optional screenshot.
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import {
  MAX_TICKET_LENGTH,
  TICKET_CATEGORIES,
  type TicketFormState,
} from '../../hooks/account/useTicketForm';
import { createStyles, radii } from '../../theme';
import {
  Button,
  Chip,
  Column,
  FormTextField,
  IconButton,
  Row,
  Text,
} from '../common';

function ScreenshotField({ form }: { form: TicketFormState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { screenshot, screenshotError } = form;
  return (
    <Column gap="xs">
      {screenshot ? (
        <Row gap="md">
          <Image
            source={{ uri: screenshot.uri }}
            alt={t('support.screenshot.label')}
            accessibilityIgnoresInvertColors
            style={styles.thumbnail}
          />
          <Column fill>
            <Text numberOfLines={1} ellipsizeMode="middle">
              {screenshot.fileName}
            </Text>
          </Column>
          <IconButton
            icon={X}
            variant="tinted"
            label={t('support.screenshot.remove')}
            onPress={form.removeScreenshot}
          />
        </Row>
      ) : (
        <Button
          compact
          variant="secondary"
          icon={ImagePlus}
          label={t('support.screenshot.add')}
          onPress={form.pickScreenshot}
          style={styles.addButton}
        />
      )}
      {!!screenshotError && (
        <Text variant="secondary" color="error" role="alert">
          {screenshotError}
        </Text>
      )}
    </Column>
  );
}

export function TicketForm({ form }: { form: TicketFormState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field: category } = useController({
    control: form.control,
    name: 'category',
  });

  return (
    <Column gap="md">
      <Column gap="xs">
        <Text variant="label">{t('support.category')}</Text>
        <Row wrap role="radiogroup" style={styles.categories}>
          {TICKET_CATEGORIES.map(value => (
            <Chip
              key={value}
              role="radio"
              label={t(`support.categories.${value}`)}
              selected={category.value === value}
              onPress={() => category.onChange(value)}
            />
          ))}
        </Row>
      </Column>
      <FormTextField
        control={form.control}
        name="text"
        multiline
        label={t('support.text')}
        placeholder={t('support.textPlaceholder')}

        counterLimit={MAX_TICKET_LENGTH}
        readOnly={form.isSending}
        style={styles.text}
      />
      <ScreenshotField form={form} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  text: { minHeight: 140, maxHeight: 220 },
  categories: { rowGap: 0 },
  addButton: { alignSelf: 'flex-start' },
  thumbnail: {
    width: 56,
    height: 72,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.secondaryBackground,
  },
}));
