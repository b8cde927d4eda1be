import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../services/services';
import { ListRow } from '../../ui/list-row';
import { OptionSheet } from '../../ui/option-sheet';

const LANGUAGE_OPTIONS = [null, 'zh', 'en'] as const;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = usePreference('language');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon="translate"
        tone="warning"
        title={t('settings.language')}
        value={t(`settings.languages.${language ?? 'system'}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('settings.language')}
        options={LANGUAGE_OPTIONS.map((value) => ({
          value,
          label: t(`settings.languages.${value ?? 'system'}`),
        }))}
        value={language}
        onChange={setLanguage}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
