export interface Span {
  /** The index of its value. */
  series: number;
  from: number;
  to: number;
}

/** Positive values pile up from zero, and negative ones hang from it. */
export function barSpans(values: readonly (number | null)[]): Span[] {
  const ends = { above: 0, below: 0 };
  return values.flatMap((value, series) => {
    if (!value || !Number.isFinite(value)) return [];
    const side = value > 0 ? 'above' : 'below';
    const from = ends[side];
    ends[side] = from + value;
    return { series, from, to: from + value };
  });
}

const WIDEST = 28;
const FILLED_SHARE = 0.72;

export function barWidth(slot: number): number {
  return Math.max(0.75, Math.min(WIDEST, slot * FILLED_SHARE));
}

const CORNER = 3;

/** A bar between two heights in pixels, at least one pixel tall, with its far end rounded if `capped`. */
export function barPath(left: number, width: number, from: number, to: number, capped: boolean): string {
  const direction = to <= from ? -1 : 1;
  const length = Math.max(1, Math.abs(to - from));
  const corner = capped ? Math.min(CORNER, width / 3, length) : 0;
  const [x, y, side, bend, r, top] = [
    left,
    from,
    direction * (length - corner),
    direction * corner,
    corner,
    width - 2 * corner,
  ].map((value) => Number(value.toFixed(2))) as [number, number, number, number, number, number];
  return `M${x} ${y}v${side}q0 ${bend} ${r} ${bend}h${top}q${r} 0 ${r} ${-bend}v${-side}Z`;
}
