/** Turns a camera's RTSP stream into one that a phone can play. */
export interface CameraGateway {
  /** Resolves with a URL that plays while the server's authorization callback accepts `token`. */
  openStream: (stream: { cameraId: string; streamUrl: string; token: string }) => Promise<string>;
  /** Succeeds when the gateway does not know the camera. */
  removeStream: (cameraId: string) => Promise<void>;
}
