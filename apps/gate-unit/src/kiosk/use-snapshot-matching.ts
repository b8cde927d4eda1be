import { useEffect, useRef } from 'react';
import { z } from 'zod';
import { sendRequest } from '../api';
import { useDependencies } from '../dependencies';
import { captureSnapshot } from '../snapshot';

const MIN_SNAPSHOT_INTERVAL_MS = 5_000;

/** Sends one snapshot when `isActive` becomes true. Nothing waits for it, and a failure is ignored. */
export function useSnapshotMatching(
  camera: MediaStream | null | undefined,
  isActive: boolean,
): void {
  const dependencies = useDependencies();
  const lastSnapshotTime = useRef(-Infinity);

  useEffect(() => {
    if (!isActive || !camera) return;
    if (performance.now() - lastSnapshotTime.current < MIN_SNAPSHOT_INTERVAL_MS) return;

    lastSnapshotTime.current = performance.now();
    captureSnapshot(camera)
      .then((body) => sendRequest(dependencies, '/snapshots', z.undefined(), body))
      .catch(() => undefined);
  }, [camera, dependencies, isActive]);
}
