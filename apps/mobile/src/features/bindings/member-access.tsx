import type {
  BindingRole,
  BindingStatus,
  MemberPermissions,
  StatusChangeAction,
} from '@homeward/contracts/bindings';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { BadgeList } from '../../ui/badge-list';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, RowGroup } from '../../ui/card';
import { ConfirmedButton } from '../../ui/confirmation';
import { DetailRow } from '../../ui/list-row';
import { ButtonRow } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { BindingStatusBadge } from './binding-labels';

interface MemberAccess extends MemberPermissions {
  role: BindingRole;
  status: BindingStatus;
  endDate: string | null;
}

/** `doorNames` is undefined while the doors load. */
export function MemberAccessDetails({
  member,
  doorNames,
}: {
  member: MemberAccess;
  doorNames?: string[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();

  function formatPermission(isAllowed: boolean): string {
    return isAllowed ? t('bindings.terms.allowed') : t('bindings.terms.notAllowed');
  }

  return (
    <RowGroup>
      <DetailRow
        label={t('bindings.status')}
        value={<BindingStatusBadge status={member.status} />}
      />
      {member.endDate !== null && (
        <DetailRow label={t('bindings.terms.endDate')} value={formatCalendarDate(member.endDate)} />
      )}
      {doorNames && (
        <Card style={styles.doors}>
          <Text color="onSurfaceVariant">{t('bindings.terms.doors')}</Text>
          <BadgeList names={doorNames} emptyLabel={t('bindings.terms.noDoors')} />
        </Card>
      )}
      <DetailRow
        label={t('bindings.terms.canInviteVisitors')}
        value={formatPermission(member.canInviteVisitors)}
      />
      <DetailRow label={t('bindings.terms.canPay')} value={formatPermission(member.canPay)} />
    </RowGroup>
  );
}

interface MemberStatusActionsProps {
  member: MemberAccess;
  name: string;
  changeStatus: (action: StatusChangeAction) => Promise<unknown>;
}

/** Suspend or Resume, and Remove, which also closes the screen. */
export function MemberStatusActions({
  member,
  name,
  changeStatus,
}: MemberStatusActionsProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const resumption = useMutation({
    mutationFn: () => changeStatus('resume'),
    onSuccess: () => showToast({ title: t('bindings.resume.done') }),
  });

  const resumeButton = (
    <Button
      fill
      tone="primary"
      label={t('bindings.resume.action')}
      isLoading={resumption.isPending}
      onPress={resumption.mutate}
    />
  );
  const suspendButton = (
    <ConfirmedButton
      fill
      tone="warning"
      label={t('bindings.suspend.action')}
      onConfirm={() => changeStatus('suspend')}
      successMessage={t('bindings.suspend.done')}
      confirmation={{
        icon: 'pause-circle-outline',
        title: t('bindings.suspend.title', { name }),
        message: t('bindings.suspend.message'),
        confirmLabel: t('bindings.suspend.action'),
      }}
    />
  );

  return (
    <>
      <ErrorBanner error={resumption.error} />
      <ButtonRow>
        {member.status === 'suspended' ? resumeButton : suspendButton}
        <ConfirmedButton
          fill
          label={t('bindings.remove.action')}
          onConfirm={() => changeStatus('remove').then(navigateBack)}
          successMessage={t('bindings.remove.done')}
          confirmation={{
            icon: 'account-remove-outline',
            title: t('bindings.remove.title', { name }),
            message:
              member.role === 'owner'
                ? t('bindings.remove.ownerMessage')
                : t('bindings.remove.message'),
            confirmLabel: t('bindings.remove.action'),
          }}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ doors: { gap: 4 } });
