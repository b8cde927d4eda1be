import type { Binding } from '@homeward/contracts/bindings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Card, RowGroup } from '../../ui/card';
import { DetailRow } from '../../ui/list-row';
import { StateView } from '../../ui/state-view';
import { Timeline, type TimelineStep } from '../../ui/timeline';
import { STATUS_APPEARANCES, useDescribeBinding } from './binding-labels';
import { isApplication } from './binding-rules';

function ApplicationTimeline({ binding }: { binding: Binding }): ReactElement {
  const { t } = useTranslation();
  const { formatShortTime } = useFormat();
  const describeBinding = useDescribeBinding();
  const { status, reviewedAt } = binding;

  const submissionStep: TimelineStep = {
    state: 'done',
    title: t('bindings.timeline.submitted'),
    time: formatShortTime(binding.createdAt),
    description: `${binding.compound.name} · ${describeBinding(binding)}`,
  };
  const reviewStep: TimelineStep =
    status === 'rejected' && reviewedAt
      ? {
          state: 'failed',
          title: t('bindings.timeline.rejected'),
          time: formatShortTime(reviewedAt),
        }
      : { state: 'upcoming', title: t('bindings.timeline.review') };

  return (
    <Card>
      <Timeline steps={[submissionStep, reviewStep]} />
    </Card>
  );
}

function BindingDetails({ binding }: { binding: Binding }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress, formatCalendarDate } = useFormat();
  const describeBinding = useDescribeBinding();
  const { compound, address, endDate } = binding;

  return (
    <RowGroup>
      <DetailRow label={t('bindings.compound')} value={compound.name} />
      {address && <DetailRow label={t('bindings.address')} value={formatAddress(address)} />}
      <DetailRow
        label={t('bindings.role')}
        value={describeBinding({ ...binding, address: null })}
      />
      {endDate !== null && (
        <DetailRow label={t('bindings.terms.endDate')} value={formatCalendarDate(endDate)} />
      )}
    </RowGroup>
  );
}

export function BindingSummary({ binding }: { binding: Binding }): ReactElement {
  const { t } = useTranslation();
  const { status } = binding;
  const rejectionReason = status === 'rejected' ? binding.rejectionReason : null;
  return (
    <>
      <StateView
        isCompact
        {...STATUS_APPEARANCES[status]}
        title={t(`bindings.statusTitles.${status}`)}
        message={rejectionReason ?? t(`bindings.statusMessages.${status}`)}
      />
      {isApplication(binding) ? (
        <ApplicationTimeline binding={binding} />
      ) : (
        <BindingDetails binding={binding} />
      )}
    </>
  );
}
