import { findFenceProblem } from '@homeward/contracts/map-editor';
import type { CompoundMap, Coordinates, MapTiles } from '@homeward/contracts/maps';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { DiscardGuard } from '../../ui/form/discard-guard';
import { FieldError } from '../../ui/form/field-frame';
import { QueryGate } from '../../ui/query-content';
import { ButtonRow, Screen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { isMapEmpty } from '../maps/compound-map-view';
import { useCompoundMap } from '../maps/queries';
import { MapWorkspace } from './map-workspace';
import { useSaveMap } from './queries';
import { StartPointScreen } from './start-point-screen';
import { TileSettingsForm } from './tile-settings-form';
import { type MapDraft, useMapDraft } from './use-map-draft';

function EditorFooter({ draft }: { draft: MapDraft }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const saveMap = useSaveMap();
  const [refusedMap, setRefusedMap] = useState<CompoundMap>();
  const { map } = draft;
  const problem = map.fence && findFenceProblem(map.fence);
  // Every fence is too small while it is being drawn, so that appears only after Save.
  const visibleProblem = problem === 'fenceTooSmall' && refusedMap !== map ? null : problem;

  function handleSaved(): void {
    draft.markSaved(map);
    showToast({ title: t('common.saved') });
  }

  function submitMap(): void {
    if (problem) setRefusedMap(map);
    else saveMap.mutate(map, { onSuccess: handleSaved });
  }

  return (
    <>
      {visibleProblem ? (
        <FieldError error={t(`validation.${visibleProblem}`)} />
      ) : (
        <ErrorBanner error={saveMap.error} />
      )}
      <ButtonRow>
        <Button
          tone="neutral"
          icon="undo"
          label={t('mapEditor.undo')}
          isDisabled={!draft.canUndo}
          onPress={draft.undoEdit}
        />
        <Button fill label={t('common.save')} isLoading={saveMap.isPending} onPress={submitMap} />
      </ButtonRow>
    </>
  );
}

function MapEditor({ savedMap }: { savedMap: CompoundMap }): ReactElement {
  const { t } = useTranslation();
  const draft = useMapDraft(savedMap);
  const [initialCenter, setInitialCenter] = useState<Coordinates | null>(null);
  const [isEditingTiles, setIsEditingTiles] = useState(false);
  if (isMapEmpty(draft.map) && !draft.canUndo && !initialCenter)
    return <StartPointScreen onSelect={setInitialCenter} />;

  function changeTiles(tiles: MapTiles | null): void {
    draft.applyEdit({ ...draft.map, tiles });
    setIsEditingTiles(false);
  }

  return (
    <Screen
      title={t('mapEditor.title')}
      actions={
        !isEditingTiles && (
          <IconButton
            icon="layers-outline"
            label={t('mapEditor.tiles.title')}
            onPress={() => setIsEditingTiles(true)}
          />
        )
      }
      footer={!isEditingTiles && <EditorFooter draft={draft} />}
    >
      {isEditingTiles ? (
        <TileSettingsForm
          tiles={draft.map.tiles}
          onChange={changeTiles}
          onCancel={() => setIsEditingTiles(false)}
        />
      ) : (
        <MapWorkspace draft={draft} initialCenter={initialCenter} />
      )}
      <DiscardGuard isEnabled={draft.isDirty} />
    </Screen>
  );
}

export function MapEditorScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate title={t('mapEditor.title')} query={useCompoundMap()}>
      {(savedMap) => <MapEditor savedMap={savedMap} />}
    </QueryGate>
  );
}
