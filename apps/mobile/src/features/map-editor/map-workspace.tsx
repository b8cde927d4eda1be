import type { Coordinates, Position } from '@homeward/contracts/maps';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../ui/button';
import { ChipTabs } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { FixedContent } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useOwnPosition } from '../maps/own-position';
import { MapCanvas } from './map-canvas';
import { type MapTool, useFenceTool, useLandmarkTool } from './map-tools';
import { OwnPositionButton } from './own-position-button';
import { useLandmarkCandidates } from './use-landmark-candidates';
import type { MapDraft } from './use-map-draft';

const LAYERS = ['fence', 'gates', 'buildings'] as const;

function ToolPanel({
  tool,
  ownPosition,
}: {
  tool: MapTool;
  ownPosition: Position | null;
}): ReactElement {
  const { t } = useTranslation();
  const meters = Math.ceil(ownPosition?.accuracyMeters ?? 0);
  return (
    <FixedContent>
      <Text variant="caption">{tool.hint}</Text>
      {tool.markPoint && (
        <Row wrap gap={8}>
          <OwnPositionButton
            label={t('mapEditor.markOwnPosition')}
            ownPosition={ownPosition}
            onPress={tool.markPoint}
          />
          <Column fill>
            {meters > 0 && (
              <Text variant="caption" isTabular>
                {t('mapEditor.accuracy', { meters })}
              </Text>
            )}
          </Column>
          {tool.removal && <Button isCompact tone="surface" {...tool.removal} />}
        </Row>
      )}
    </FixedContent>
  );
}

interface MapWorkspaceProps {
  draft: MapDraft;
  initialCenter: Coordinates | null;
  onEditTiles: () => void;
}

export function MapWorkspace({
  draft,
  initialCenter,
  onEditTiles,
}: MapWorkspaceProps): ReactElement {
  const { t } = useTranslation();
  const ownPosition = useOwnPosition();
  const candidates = useLandmarkCandidates();
  const [layer, setLayer] = useState<(typeof LAYERS)[number]>('fence');
  const tools = {
    fence: useFenceTool(draft),
    gates: useLandmarkTool(draft, 'gates', candidates.gates),
    buildings: useLandmarkTool(draft, 'buildings', candidates.buildings),
  };
  const tool = tools[layer];

  return (
    <>
      <FixedContent>
        <Row gap={8}>
          <Column fill>
            <SegmentedControl
              options={LAYERS.map((value) => ({ value, label: t(`mapEditor.layers.${value}`) }))}
              value={layer}
              onChange={setLayer}
            />
          </Column>
          <IconButton
            icon="layers-outline"
            background="surface"
            label={t('mapEditor.tiles.title')}
            onPress={onEditTiles}
          />
        </Row>
      </FixedContent>
      {tool.selection && <ChipTabs key={layer} {...tool.selection} />}
      <Column fill style={styles.canvas}>
        <MapCanvas
          draft={draft}
          isEditingFence={layer === 'fence'}
          initialCenter={initialCenter}
          ownPosition={ownPosition}
          onPress={tool.markPoint}
        />
      </Column>
      <ToolPanel tool={tool} ownPosition={ownPosition} />
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
});
