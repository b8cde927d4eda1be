import { useTranslation } from 'react-i18next';
import { ApplicationList } from '../approvals/application-list';
import { useApplicationCount } from '../approvals/queries';
import { useCardVerificationCount } from '../cards/queries';
import { PersonLists } from '../person-lists/person-lists';
import { ResidentList } from '../residents/resident-list';
import { type ConsoleSection, useAllowedEntries } from './entries';
import { ToolGrid } from './tool-grid';

export function useConsoleSections(): ConsoleSection[] {
  const { t } = useTranslation();
  return useAllowedEntries<ConsoleSection>([
    {
      name: 'approvals',
      label: t('console.sections.approvals'),
      requiredRole: 'customerService',
      Content: ApplicationList,
      pendingCount: useApplicationCount() + useCardVerificationCount(),
    },
    {
      name: 'residents',
      label: t('console.sections.residents'),
      requiredRole: 'customerService',
      Content: ResidentList,
    },
    { name: 'people', label: t('personLists.title'), requiredRole: 'guard', Content: PersonLists },
    { name: 'tools', label: t('console.sections.tools'), requiredRole: null, Content: ToolGrid },
  ]);
}
