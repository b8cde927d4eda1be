export function toSvgDataUri(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Resolves with the decoded image and an empty canvas of the same size. */
export async function loadSvg(
  svg: string,
): Promise<{ image: HTMLImageElement; canvas: HTMLCanvasElement }> {
  const image = Object.assign(new Image(), { src: toSvgDataUri(svg) });
  await image.decode();
  const { width, height } = image;
  return { image, canvas: Object.assign(document.createElement('canvas'), { width, height }) };
}

/** Resolves with a JPEG data URI, as a camera would with a file URI. */
export async function renderSvgAsJpeg(svg: string): Promise<string> {
  const { image, canvas } = await loadSvg(svg);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg');
}
