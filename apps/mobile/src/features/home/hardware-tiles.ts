import type { Tile } from '../../ui/tile-grid';

export function useHardwareTiles(): Tile[] {
  return [];
}
