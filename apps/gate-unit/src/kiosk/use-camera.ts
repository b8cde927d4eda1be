import { useEffect, useState } from 'react';
import { useDependencies } from '../dependencies';

const CHECK_INTERVAL_MS = 5_000;

/** Opens the camera again after it was unplugged or refused. Returns null while that fails. */
export function useCamera(): MediaStream | null | undefined {
  const { openCamera } = useDependencies();
  const [camera, setCamera] = useState<MediaStream | null>();

  useEffect(() => {
    let isMounted = true;

    async function keepCameraOpen(): Promise<void> {
      let stream: MediaStream | null = null;
      while (isMounted) {
        if (!stream?.active) stream = await openCamera().catch(() => null);
        setCamera(stream);
        await new Promise((resolve) => setTimeout(resolve, CHECK_INTERVAL_MS));
      }
      stream?.getTracks().forEach((track) => track.stop());
    }

    void keepCameraOpen();
    return () => {
      isMounted = false;
    };
  }, [openCamera]);
  return camera;
}
