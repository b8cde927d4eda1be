import type { Binding } from '@homeward/contracts/bindings';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
import { DetailRow } from '../../ui/list-row';
import { QueryContent, RefusalScreen } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { SettingsButton } from '../../ui/settings-button';
import { FaceEntryLink } from '../faces/face-entry-link';
import { OwnFacePhotoCard } from '../faces/own-face-photo-card';
import { BindingActions } from './binding-actions';
import { BindingHeader } from './binding-header';
import { BindingSummary } from './binding-summary';
import { useBindings } from './queries';
import { useRouteBinding } from './use-route-binding';

function BindingContent({
  binding,
  children,
}: PropsWithChildren<{ binding: Binding }>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryContent query={useBindings()}>
      {() => (
        <>
          <BindingSummary binding={binding} />
          {children}
          <RowGroup>
            <DetailRow
              label={t('bindings.propertyPhone')}
              value={binding.compound.propertyPhoneNumber}
            />
          </RowGroup>
          {binding.hasFacePhoto && <OwnFacePhotoCard bindingId={binding.id} />}
          <FaceEntryLink binding={binding} />
        </>
      )}
    </QueryContent>
  );
}

/** Replaces the tabs while the selected binding is not active. `children` show what is locked. */
export function BindingStatusScreen({
  binding,
  children,
}: PropsWithChildren<{ binding: Binding }>): ReactElement {
  return (
    <Screen
      header={<BindingHeader title={binding.compound.name} actions={<SettingsButton />} />}
      footer={<BindingActions binding={binding} />}
    >
      <BindingContent binding={binding}>{children}</BindingContent>
    </Screen>
  );
}

export function BindingDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const binding = useRouteBinding();
  if (!binding) return <RefusalScreen code="notFound" />;

  return (
    <Screen
      title={t('bindings.detail')}
      footer={<BindingActions binding={binding} onLeave={navigateBack} />}
    >
      <BindingContent binding={binding} />
    </Screen>
  );
}
