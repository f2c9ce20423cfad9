export interface Wedge {
  /** The index of its value. */
  index: number;
  share: number;
  /** Where it starts, in turns clockwise from the top. */
  start: number;
}

/** Only values above zero get a wedge. */
export function wedgesOf(values: readonly number[]): Wedge[] {
  const shown = values.map((value, index) => ({ value, index })).filter(({ value }) => value > 0 && value < Infinity);
  const total = shown.reduce((sum, { value }) => sum + value, 0);
  let before = 0;
  return shown.map(({ value, index }) => {
    const start = before / total;
    before += value;
    return { index, share: value / total, start };
  });
}

/** An arc around the origin, in two halves, since SVG draws nothing for a single arc of a full turn. */
export function arcPath({ start, share }: Omit<Wedge, 'index'>, radius: number): string {
  const at = (turns: number) =>
    `${(radius * Math.sin(2 * Math.PI * turns)).toFixed(2)} ${(-radius * Math.cos(2 * Math.PI * turns)).toFixed(2)}`;
  const arcTo = (turns: number) => `A${radius} ${radius} 0 0 1 ${at(turns)}`;
  return `M${at(start)}${arcTo(start + share / 2)}${arcTo(start + share)}`;
}

/** The wedge in the direction of a point, measured from the centre with y growing downward. */
export function wedgeToward(wedges: readonly Wedge[], x: number, y: number): Wedge | undefined {
  const turns = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  return wedges.find(({ start, share }) => turns < start + share);
}
