/** Class names of a pin's caption, in order of preference. */
const SIDES = ['below', 'above', 'right', 'left'];

function hasOverlap(first: DOMRect, second: DOMRect): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

function isInside(inner: DOMRect, outer: DOMRect): boolean {
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

/** Moves each pin's caption to a side where it covers nothing, or hides it. Alarms come first. */
export function layOutCaptions(container: HTMLElement): void {
  function selectAll(selector: string): Element[] {
    return Array.from(container.querySelectorAll(selector));
  }

  const viewport = container.getBoundingClientRect();
  const occupiedRects = selectAll('.pin, .vertex, .building span').map((element) =>
    element.getBoundingClientRect(),
  );

  function tryCaptionSide(caption: Element, side: string): boolean {
    caption.className = side;
    const rect = caption.getBoundingClientRect();
    return isInside(rect, viewport) && !occupiedRects.some((other) => hasOverlap(rect, other));
  }

  for (const caption of [...selectAll('.alarm span'), ...selectAll('.gate span')]) {
    if (SIDES.some((side) => tryCaptionSide(caption, side)))
      occupiedRects.push(caption.getBoundingClientRect());
    else caption.className = 'hidden';
  }
}
