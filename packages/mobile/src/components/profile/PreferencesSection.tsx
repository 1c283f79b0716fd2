// Default modes, theme and language, each chosen in a sheet.
import Languages from 'lucide-react-native/icons/languages';
import Route from 'lucide-react-native/icons/route';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/common/useSettings';
import type { Mode } from '../../services/generated';
import { Button, ListRow, ModalSheet, OptionSheet, Section } from '../common';
import { ModeChecklist } from './ModeChecklist';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'en', 'de'] as const;

interface DefaultModesProps {
  defaultModes: Mode[];
  onSaveModes: (modes: Mode[]) => void;
}

function DefaultModesForm({ defaultModes, onSaveModes }: DefaultModesProps) {
  const { t } = useTranslation();
  const [modes, setModes] = useState(defaultModes);
  const isEmpty = modes.length === 0;
  return (
    <>
      <ModeChecklist modes={modes} onChange={setModes} />
      <Button
        label={t(isEmpty ? 'profile.modes.required' : 'common.save')}
        disabled={isEmpty}
        onPress={() => onSaveModes(modes)}
      />
    </>
  );
}

export function PreferencesSection({
  defaultModes,
  onSaveModes,
}: DefaultModesProps) {
  const { t } = useTranslation();
  const { theme, language, updateSettings } = useSettings();
  const [openSheet, setOpenSheet] = useState<
    'modes' | 'theme' | 'language' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Section title={t('profile.preferences')}>
      <ListRow
        icon={Route}
        title={t('profile.modes.title')}
        subtitle={defaultModes
          .map(mode => t(`common.modes.${mode}`))
          .join(', ')}
        chevron
        onPress={() => setOpenSheet('modes')}
      />
      <ListRow
        icon={SunMoon}
        title={t('profile.theme.title')}
        value={t(`profile.theme.${theme}`)}
        chevron
        onPress={() => setOpenSheet('theme')}
      />
      <ListRow
        icon={Languages}
        title={t('profile.language.title')}
        value={t(`profile.language.${language}`)}
        chevron
        divider={false}
        onPress={() => setOpenSheet('language')}
      />
      <ModalSheet
        visible={openSheet === 'modes'}
        title={t('profile.modes.title')}
        onClose={closeSheet}
      >
        <DefaultModesForm
          defaultModes={defaultModes}
          onSaveModes={modes => {
            onSaveModes(modes);
            closeSheet();
          }}
        />
      </ModalSheet>
      <OptionSheet
        visible={openSheet === 'theme'}
        title={t('profile.theme.title')}
        options={THEMES.map(value => ({
          value,
          label: t(`profile.theme.${value}`),
        }))}
        value={theme}
        onChange={value => updateSettings({ theme: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        visible={openSheet === 'language'}
        title={t('profile.language.title')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`profile.language.${value}`),
        }))}
        value={language}
        onChange={value => updateSettings({ language: value })}
        onClose={closeSheet}
      />
    </Section>
  );
}
