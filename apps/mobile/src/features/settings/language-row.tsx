import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../services/services';
import { RowGroup } from '../../ui/card';
import { ListRow, RadioRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

const LANGUAGE_OPTIONS = [null, 'zh', 'en'] as const;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = usePreference('language');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectLanguage(option: typeof language): void {
    setLanguage(option);
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="translate"
        tone="warning"
        title={t('settings.language')}
        value={t(`settings.languages.${language ?? 'system'}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('settings.language')}
      >
        <RowGroup>
          {LANGUAGE_OPTIONS.map((option) => (
            <RadioRow
              key={option}
              title={t(`settings.languages.${option ?? 'system'}`)}
              isSelected={option === language}
              onPress={() => selectLanguage(option)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
