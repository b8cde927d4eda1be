import type { FaceCameraProps } from '@homeward/mobile/src/ports/face-camera';
import { type ReactElement, useImperativeHandle } from 'react';
import { PORTRAIT_SVG } from '../pictures/portrait';
import { renderSvgAsJpeg, toSvgDataUri } from './svg-images';

export function FakeFaceCamera({ ref }: FaceCameraProps): ReactElement {
  useImperativeHandle(ref, () => ({ takePhoto: () => renderSvgAsJpeg(PORTRAIT_SVG) }));
  return (
    <img
      alt=""
      src={toSvgDataUri(PORTRAIT_SVG)}
      style={{ width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
