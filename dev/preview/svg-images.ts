export function toSvgDataUri(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Resolves with a JPEG data URI, as a camera would with a file URI. */
export async function renderSvgAsJpeg(svg: string): Promise<string> {
  const image = Object.assign(new Image(), { src: toSvgDataUri(svg) });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width,
    height: image.height,
  });
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg');
}
