export interface DetectedFace {
  /** The Euclidean distance between two embeddings is small when they show the same person. */
  embedding: number[];
  widthPixels: number;
  /** The face's width divided by the photo's shorter edge. */
  widthFraction: number;
  /** The level of the face's lightest parts, from 0 to 255. */
  brightness: number;
  /** The angle between the line through the eyes and the horizontal. */
  rollDegrees: number;
}

/** It has no liveness check, so its results never open a door. */
export interface FaceRecognizer {
  /** Rejects when the recognizer is overloaded. */
  detectFaces: (jpeg: Buffer) => Promise<DetectedFace[]>;
}
