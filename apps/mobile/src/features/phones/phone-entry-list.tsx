import type { PhoneCategory, PhoneEntry } from '@homeward/contracts/phones';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RowContentProps } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { StateView } from '../../ui/state-view';
import { usePhoneEntries } from './queries';

const CATEGORY_APPEARANCES: Record<PhoneCategory, Pick<RowContentProps, 'icon' | 'tone'>> = {
  property: { icon: 'office-building-outline', tone: 'primary' },
  utilities: { icon: 'gauge', tone: 'warning' },
  community: { icon: 'hand-heart-outline', tone: 'info' },
  services: { icon: 'storefront-outline', tone: 'primary' },
};

export function getRowContent({ category, label, phoneNumber }: PhoneEntry): RowContentProps {
  return { ...CATEGORY_APPEARANCES[category], title: label, subtitle: phoneNumber };
}

interface PhoneEntryListProps {
  header: ReactNode;
  renderItem: (entry: PhoneEntry) => ReactElement;
}

export function PhoneEntryList(listProps: PhoneEntryListProps): ReactElement {
  const { t } = useTranslation();

  return (
    <QueryList
      {...listProps}
      query={usePhoneEntries()}
      getSectionTitle={(entry) => t(`phones.categories.${entry.category}`)}
      emptyState={
        <StateView
          icon="phone-outline"
          title={t('phones.empty.title')}
          message={t('phones.empty.message')}
        />
      }
    />
  );
}
