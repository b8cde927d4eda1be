import { findFenceProblem } from '@homeward/contracts/map-editor';
import type { CompoundMap, Coordinates, MapTiles } from '@homeward/contracts/maps';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBanner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { DiscardGuard } from '../../ui/form/discard-guard';
import { FieldError } from '../../ui/form/field-frame';
import { Column } from '../../ui/layout';
import { QueryGate } from '../../ui/query-content';
import { FixedContent, Screen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { isMapEmpty } from '../maps/compound-map-view';
import { useCompoundMap } from '../maps/queries';
import { MapWorkspace } from './map-workspace';
import { useSaveMap } from './queries';
import { StartPointScreen } from './start-point-screen';
import { TileSettingsScreen } from './tile-settings-screen';
import { type MapDraft, useMapDraft } from './use-map-draft';

/** Its actions are in the header, because a footer would leave a small phone little room for the map. */
function DraftScreen({ draft, children }: PropsWithChildren<{ draft: MapDraft }>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const insets = useSafeAreaInsets();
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

  const actions = (
    <>
      <IconButton
        icon="undo"
        label={t('mapEditor.undo')}
        isDisabled={!draft.canUndo}
        onPress={draft.undoEdit}
      />
      <Button
        isCompact
        label={t('common.save')}
        isLoading={saveMap.isPending}
        onPress={submitMap}
      />
    </>
  );
  return (
    <Screen title={t('mapEditor.title')} actions={actions}>
      <Column fill style={{ paddingBottom: insets.bottom }}>
        {children}
        {(visibleProblem !== null || saveMap.isError) && (
          <FixedContent>
            {visibleProblem ? (
              <FieldError error={t(`validation.${visibleProblem}`)} />
            ) : (
              <ErrorBanner error={saveMap.error} />
            )}
          </FixedContent>
        )}
      </Column>
    </Screen>
  );
}

function MapEditor({ savedMap }: { savedMap: CompoundMap }): ReactElement {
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
    <>
      {isEditingTiles ? (
        <TileSettingsScreen
          tiles={draft.map.tiles}
          onChange={changeTiles}
          onCancel={() => setIsEditingTiles(false)}
        />
      ) : (
        <DraftScreen draft={draft}>
          <MapWorkspace
            draft={draft}
            initialCenter={initialCenter}
            onEditTiles={() => setIsEditingTiles(true)}
          />
        </DraftScreen>
      )}
      <DiscardGuard isEnabled={draft.isDirty && !isEditingTiles} />
    </>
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
