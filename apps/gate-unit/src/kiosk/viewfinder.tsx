import { mdiCameraOffOutline, mdiFaceRecognition } from '@mdi/js';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useDependencies } from '../dependencies';
import { MESSAGES } from '../messages';
import { Icon } from '../ui/icon';
import { Label } from '../ui/label';

const DECODE_INTERVAL_MS = 150;

interface ViewfinderProps {
  /** Null when no camera is available. */
  camera: MediaStream | null | undefined;
  matchesSnapshots: boolean;
  /** Called for each frame in which a code is visible. */
  onDecode: (text: string) => void;
}

export function Viewfinder({ camera, matchesSnapshots, onDecode }: ViewfinderProps): ReactElement {
  const { decodeQrCodes } = useDependencies();
  const videoRef = useRef<HTMLVideoElement>(null);
  const handleDecode = useEffectEvent(onDecode);

  useEffect(() => {
    let isMounted = true;

    async function decodeFrames(video: HTMLVideoElement): Promise<void> {
      while (isMounted) {
        // The decoder rejects a video that has no frame yet.
        const texts = await decodeQrCodes(video).catch(() => []);
        texts.forEach((text) => handleDecode(text));
        await new Promise((resolve) => setTimeout(resolve, DECODE_INTERVAL_MS));
      }
    }

    if (videoRef.current && camera) {
      videoRef.current.srcObject = camera;
      void decodeFrames(videoRef.current);
    }
    return () => {
      isMounted = false;
    };
  }, [camera, decodeQrCodes]);

  return (
    <section className="viewfinder">
      <video ref={videoRef} autoPlay muted playsInline />
      <div className="target">{camera === null && <Icon path={mdiCameraOffOutline} />}</div>
      <h2>
        <Label text={camera === null ? MESSAGES.noCamera : MESSAGES.scanPrompt} />
      </h2>
      {matchesSnapshots && (
        <p role="note" className="notice">
          <Icon path={mdiFaceRecognition} />
          <Label text={MESSAGES.snapshotNotice} />
        </p>
      )}
    </section>
  );
}
