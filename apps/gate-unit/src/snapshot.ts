const JPEG_QUALITY = 0.8;

/** Returns the camera's current frame as the body of an upload. */
export async function captureSnapshot(camera: MediaStream): Promise<FormData> {
  const video = document.createElement('video');
  video.srcObject = camera;
  video.muted = true;
  await video.play();
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  video.srcObject = null;

  const body = new FormData();
  body.append('file', await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
  return body;
}
