import { useEffect, useState } from 'react';
import type { MediaTrack, TrackKind, Transceiver } from '../../ports/call-media';
import { useServices } from '../../services/services';

interface LocalTrack {
  track?: MediaTrack;
  isDenied?: boolean;
}

/** Captures the microphone or the camera, and sends it, while `transceiver` is set. */
export function useLocalTrack(kind: TrackKind, transceiver: Transceiver | undefined): LocalTrack {
  const { callMedia } = useServices();
  const [localTrack, setLocalTrack] = useState<LocalTrack>({});

  useEffect(() => {
    if (!transceiver) return undefined;
    let isCancelled = false;
    const capture = callMedia.captureTrack(kind);

    capture
      .then(async ({ track }) => {
        if (isCancelled) return;
        setLocalTrack({ track });
        await transceiver.sender.replaceTrack(track);
      })
      .catch(() => setLocalTrack({ isDenied: !isCancelled }));

    return () => {
      isCancelled = true;
      setLocalTrack({});
      // `replaceTrack` rejects once the connection has closed, and `capture` after a denial.
      capture
        .then(({ release }) => transceiver.sender.replaceTrack(null).finally(release))
        .catch(() => undefined);
    };
  }, [callMedia, kind, transceiver]);
  return localTrack;
}
