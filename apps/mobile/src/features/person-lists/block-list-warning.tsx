import type { BlockListMatch } from '@homeward/contracts/person-lists';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';

export function BlockListBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="error" icon="alert-outline" label={t('personLists.match.badge')} />;
}

export function BlockListWarning({
  match: { name, note },
}: {
  match: BlockListMatch;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="error"
      icon="account-alert-outline"
      title={t('personLists.match.title', { name })}
      message={t('personLists.match.message', { note })}
    />
  );
}
