import type { Coordinates, Position } from '@homeward/contracts/maps';
import { findFenceProblem } from '@homeward/contracts/map-editor';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { StateView } from '../../ui/state-view';
import { createStyles, RADII } from '../../ui/theme';
import { MapControls } from '../maps/map-controls';
import { MapPage } from '../maps/map-page';
import type { MapView } from '../maps/map-protocol';
import { moveVertex } from './map-edits';
import type { MapDraft } from './use-map-draft';

interface MapCanvasProps {
  draft: MapDraft;
  isEditingFence: boolean;
  /** Null shows the whole compound. */
  initialCenter: Coordinates | null;
  ownPosition: Position | null;
  onPress?: (coordinates: Coordinates) => void;
}

export function MapCanvas({
  draft,
  isEditingFence,
  initialCenter,
  ownPosition,
  onPress,
}: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [view, setView] = useState<MapView>({ center: initialCenter, topInset: 0 });
  const [hasPageFailed, setHasPageFailed] = useState(false);
  const isCrossed = findFenceProblem(draft.map.fence ?? []) === 'fenceCrossesItself';
  const editingStyle = isCrossed ? 'invalid' : 'editable';

  if (hasPageFailed) {
    return (
      <Column fill justify="center">
        <StateView
          isCompact
          icon="map-outline"
          tone="warning"
          title={t('maps.loadFailed')}
          message={t('mapEditor.editsKept')}
        >
          <Button label={t('common.retry')} onPress={() => setHasPageFailed(false)} />
        </StateView>
      </Column>
    );
  }
  return (
    <Column fill style={styles.canvas}>
      <MapPage
        compoundMap={draft.map}
        fenceStyle={isEditingFence ? editingStyle : 'plain'}
        markers={[]}
        ownPosition={ownPosition}
        view={view}
        onMapPress={onPress}
        onVertexMove={(index, coordinates) =>
          draft.applyEdit(moveVertex(draft.map, index, coordinates))
        }
        onError={() => setHasPageFailed(true)}
      />
      <MapControls
        ownPosition={ownPosition}
        onCenterChange={(center) => setView({ ...view, center })}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  canvas: {
    minHeight: 160,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
}));
