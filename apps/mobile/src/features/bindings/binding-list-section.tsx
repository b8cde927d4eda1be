import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useBindingRowContent } from './binding-labels';
import { useBindings } from './queries';

export function BindingListSection(): ReactElement {
  const { t } = useTranslation();
  const bindings = useBindings().data;
  const getRowContent = useBindingRowContent();

  return (
    <Section title={t('bindings.list')}>
      <RowGroup>
        {bindings?.map((binding) => (
          <ListRow
            key={binding.id}
            {...getRowContent(binding)}
            onPress={() => router.push(`/bindings/${binding.id}`)}
          />
        ))}
        <ListRow
          icon="plus"
          tone="neutral"
          title={t('bindings.add')}
          onPress={() => router.push('/compounds')}
        />
      </RowGroup>
    </Section>
  );
}
