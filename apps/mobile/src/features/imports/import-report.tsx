import type { ImportProblem, ImportReport, RowOutcome } from '@homeward/contracts/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/use-format';
import { Amount } from '../../ui/amount';
import { Badge, BadgeRow } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { RowGroup, Section } from '../../ui/card';
import { Hint } from '../../ui/form/field-frame';
import type { IconName } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { StateView } from '../../ui/state-view';
import type { Tone } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';

const OUTCOME_APPEARANCES: Record<RowOutcome, { icon: IconName; tone: Tone }> = {
  added: { icon: 'plus', tone: 'primary' },
  updated: { icon: 'pencil-outline', tone: 'info' },
  settled: { icon: 'check', tone: 'primary' },
  review: { icon: 'help', tone: 'warning' },
  unchanged: { icon: 'equal', tone: 'neutral' },
};

export function hasChanges({ outcomes }: ImportReport): boolean {
  return outcomes.some(({ outcome }) => outcome !== 'unchanged');
}

function ProblemRow({ problem }: { problem: ImportProblem }): ReactElement {
  const { t } = useTranslation();
  const { cause, rowNumber, columnName, value } = problem;
  const location = joinDetails([
    rowNumber !== undefined && t('imports.row', { rowNumber }),
    columnName,
  ]);
  return (
    <ListRow title={location || t('imports.wholeFile')} subtitle={t(`imports.causes.${cause}`)}>
      {value ? (
        <BadgeRow>
          <Badge tone="error" label={value} />
        </BadgeRow>
      ) : null}
    </ListRow>
  );
}

function ProblemList({
  report: { problems, problemCount },
}: {
  report: ImportReport;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        isAlert
        tone="error"
        icon="alert-circle-outline"
        title={t('imports.problemCount', { count: problemCount })}
        message={t('imports.problemHint')}
      />
      <RowGroup>
        {problems.map((problem, index) => (
          <ProblemRow key={index} problem={problem} />
        ))}
      </RowGroup>
      {problemCount > problems.length && (
        <Hint text={t('imports.moreProblems', { count: problemCount - problems.length })} />
      )}
    </>
  );
}

function OutcomeTotals({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {report.outcomes.map(({ outcome, rowCount, totalMinor }) => (
        <ListRow
          key={outcome}
          {...OUTCOME_APPEARANCES[outcome]}
          title={t(`imports.outcomes.${outcome}`)}
          subtitle={t('imports.rowCount', { count: rowCount })}
          trailing={totalMinor > 0 && <Amount amountMinor={totalMinor} />}
        />
      ))}
    </RowGroup>
  );
}

function FirstRows({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('imports.firstRows')}>
      <RowGroup>
        {report.firstRows.map(({ rowNumber, title, description, outcome, amountMinor }) => (
          <ListRow
            key={rowNumber}
            title={title}
            subtitle={description}
            trailing={
              <Column gap={2} align="flex-end">
                {amountMinor !== undefined && <Amount amountMinor={amountMinor} />}
                <Badge
                  tone={OUTCOME_APPEARANCES[outcome].tone}
                  label={t(`imports.outcomes.${outcome}`)}
                />
              </Column>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function ImportReportView({
  report,
  fileName,
}: {
  report: ImportReport;
  fileName: string;
}): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(report.isApplied ? t('imports.done') : undefined);

  if (report.problemCount > 0) return <ProblemList report={report} />;
  if (report.isApplied) {
    return (
      <>
        <StateView isCompact icon="check-bold" title={t('imports.done')} message={fileName} />
        <OutcomeTotals report={report} />
      </>
    );
  }
  return (
    <>
      <Banner
        isAlert
        tone="info"
        icon="file-eye-outline"
        title={fileName}
        message={t(hasChanges(report) ? 'imports.previewHint' : 'imports.nothingNew')}
      />
      <OutcomeTotals report={report} />
      {report.firstRows.length > 0 && <FirstRows report={report} />}
    </>
  );
}
