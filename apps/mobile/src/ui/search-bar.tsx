import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { IconButton } from './button';
import { Icon } from './icon';
import { TextBox } from './form/text-box';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 50;

/** Returns the trimmed `text` once typing has paused. */
export function useDebouncedSearch(text: string): string {
  const [search] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  return search;
}

interface SearchBarProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBar({ label, value, onChange }: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      enterKeyHint="search"
      autoCorrect={false}
      prefix={<Icon name="magnify" color="onSurfaceVariant" />}
      suffix={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="outline"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
