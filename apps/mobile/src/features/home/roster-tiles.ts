import type { Tile } from '../../ui/tile-grid';

export function useRosterTiles(): Tile[] {
  return [];
}
