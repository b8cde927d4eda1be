import type { CompoundMap } from '@homeward/contracts/maps';
import { useState } from 'react';

export interface MapDraft {
  map: CompoundMap;
  canUndo: boolean;
  isDirty: boolean;
  applyEdit: (editedMap: CompoundMap) => void;
  undoEdit: () => void;
  markSaved: (version: CompoundMap) => void;
}

/** Follows `serverMap` until the first edit, so that a refetch replaces a cached map. */
export function useMapDraft(serverMap: CompoundMap): MapDraft {
  const [editedMap, setEditedMap] = useState<CompoundMap>();
  const [undoStack, setUndoStack] = useState<CompoundMap[]>([]);
  const [savedVersion, setSavedVersion] = useState<CompoundMap>();
  const map = editedMap ?? serverMap;

  return {
    map,
    canUndo: undoStack.length > 0,
    isDirty: map !== (savedVersion ?? undoStack[0] ?? map),
    applyEdit(newMap) {
      if (newMap === map) return;
      setUndoStack([...undoStack, map]);
      setEditedMap(newMap);
    },
    undoEdit() {
      setEditedMap(undoStack.at(-1));
      setUndoStack(undoStack.slice(0, -1));
    },
    markSaved: setSavedVersion,
  };
}
