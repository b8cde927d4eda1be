import type { Binding } from '@homeward/contracts/bindings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';

export function canUseFaceEntry({ status, role, hasFaceTerminal }: Binding): boolean {
  return status === 'active' && role !== 'staff' && hasFaceTerminal;
}

/** Renders nothing for a binding without face entry. */
export function FaceEntryLink({ binding }: { binding: Binding }): ReactElement | null {
  const { t } = useTranslation();
  if (!canUseFaceEntry(binding)) return null;
  return (
    <RowGroup>
      <ListRow
        icon="face-recognition"
        title={t('faceEnrollments.title')}
        subtitle={t(`faceEnrollments.linkHints.${binding.hasFacePhoto ? 'manage' : 'setUp'}`)}
        onPress={() => router.push(`/face-entry/${binding.id}`)}
      />
    </RowGroup>
  );
}
