import type { ImportKind, ImportMode } from '@homeward/contracts/imports';
import type { Topic } from '@homeward/contracts/realtime';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedDocument } from '../../ports/documents';
import { useServices } from '../../services/services';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, RowGroup } from '../../ui/card';
import type { IconName } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { ProgressMeter } from '../../ui/progress-meter';
import { ButtonRow, Screen, ScrollContent } from '../../ui/screen';
import { Spinner } from '../../ui/spinner';
import { StateView } from '../../ui/state-view';
import { useErrorToast } from '../../ui/use-error-toast';
import { hasChanges, ImportReportView } from './import-report';
import { useImport, useImportProgress, useShareTemplate } from './queries';

interface ImportScreenProps {
  kind: ImportKind;
  title: string;
  intro: { icon: IconName; title: string; message: string };
  /** The topics that the import changes. */
  topics: Topic[];
  /** Where the user goes after the import. */
  nextStep: { label: string; path: string };
}

function ImportIntro({ kind, title, intro }: ImportScreenProps): ReactElement {
  const { t } = useTranslation();
  const shareTemplate = useShareTemplate(kind, title);
  return (
    <>
      <StateView {...intro} />
      <RowGroup>
        <ListRow
          icon="file-download-outline"
          title={t('imports.template')}
          subtitle={t('imports.templateHint')}
          trailing={shareTemplate.isPending && <Spinner />}
          onPress={shareTemplate.isPending ? undefined : shareTemplate.mutate}
        />
      </RowGroup>
      <ErrorBanner error={shareTemplate.error} />
    </>
  );
}

interface ImportProgressViewProps {
  mode: ImportMode;
  fileName: string;
  sentFraction: number;
}

/** Counts the file's bytes, and then the rows that the server has processed. */
function ImportProgressView({
  mode,
  fileName,
  sentFraction,
}: ImportProgressViewProps): ReactElement {
  const { t } = useTranslation();
  const { processedRowCount = 0, rowCount = 0 } = useImportProgress() ?? {};

  return (
    <>
      <StateView icon="file-sync-outline" title={t(`imports.working.${mode}`)} message={fileName}>
        <Spinner />
      </StateView>
      <Card>
        {rowCount > 0 ? (
          <ProgressMeter
            label={t('imports.progress', { processedRowCount, rowCount })}
            value={processedRowCount}
            max={rowCount}
          />
        ) : (
          <ProgressMeter label={t('imports.uploading')} value={sentFraction} max={1} />
        )}
      </Card>
    </>
  );
}

/** Picks a spreadsheet, previews it, and applies it. */
export function ImportScreen(props: ImportScreenProps): ReactElement {
  const { kind, title, topics, nextStep } = props;
  const { t } = useTranslation();
  const { documents, localFiles } = useServices();
  const showErrorToast = useErrorToast();
  const [file, setFile] = useState<PickedDocument | null>(null);
  const [sentFraction, setSentFraction] = useState(0);
  const previewImport = useImport(kind, []);
  const applyImport = useImport(kind, topics);
  const report = applyImport.data ?? previewImport.data;
  const isPending = previewImport.isPending || applyImport.isPending;
  useEffect(() => (file ? () => localFiles.deleteFile(file.uri) : undefined), [file, localFiles]);

  function startImport(pickedFile: PickedDocument, mode: ImportMode): void {
    const { mutate } = mode === 'apply' ? applyImport : previewImport;
    setSentFraction(0);
    mutate({ file: pickedFile, mode, onProgress: setSentFraction });
  }

  async function pickFile(): Promise<void> {
    const pickedFile = await documents.pickDocument();
    if (!pickedFile) return;
    setFile(pickedFile);
    applyImport.reset();
    startImport(pickedFile, 'preview');
  }

  function renderContent(): ReactElement {
    if (file && isPending)
      return (
        <ImportProgressView
          mode={applyImport.isPending ? 'apply' : 'preview'}
          fileName={file.name}
          sentFraction={sentFraction}
        />
      );
    return file && report ? (
      <ImportReportView report={report} fileName={file.name} />
    ) : (
      <ImportIntro {...props} />
    );
  }

  function renderFooter(): ReactElement {
    if (report?.isApplied)
      return <Button label={nextStep.label} onPress={() => router.dismissTo(nextStep.path)} />;
    const canApply = file && report?.problemCount === 0 && hasChanges(report);
    return (
      <>
        <ErrorBanner error={applyImport.error ?? previewImport.error} />
        <ButtonRow>
          <Button
            fill={!canApply}
            tone={canApply ? 'neutral' : 'solid'}
            label={t(file ? 'imports.chooseAnother' : 'imports.choose')}
            onPress={() => void pickFile().catch(showErrorToast)}
          />
          {canApply && (
            <Button fill label={t('imports.apply')} onPress={() => startImport(file, 'apply')} />
          )}
        </ButtonRow>
      </>
    );
  }

  return (
    <Screen title={title} footer={!isPending && renderFooter()}>
      <ScrollContent>{renderContent()}</ScrollContent>
    </Screen>
  );
}
