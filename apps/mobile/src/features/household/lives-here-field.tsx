import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
import { SwitchRow } from '../../ui/form/toggle-fields';
import type { Field } from '../../ui/form/use-form';

export function LivesHereField({ field }: { field: Field<boolean> }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SwitchRow
        field={field}
        title={t('household.livesHere')}
        subtitle={t('household.livesHereHint')}
      />
    </RowGroup>
  );
}
