import type { Tile } from '../../ui/tile-grid';

export function useSiteTiles(): Tile[] {
  return [];
}
