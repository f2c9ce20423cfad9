export interface Sample {
  x: number;
  y: number | null;
  /** The lower edge of an area. */
  base?: number;
  /** The strokes that touch this sample are dashed. */
  dashed?: boolean;
}

export type Vertex = Sample & { y: number };

const isDrawn = (sample: Sample): sample is Vertex => sample.y !== null && Number.isFinite(sample.y);

/** Splits x-sorted samples into unbroken runs at missing values. */
export function runsOf(samples: readonly Sample[]): Vertex[][] {
  const runs: Vertex[][] = [];
  let previous: Vertex | undefined;
  for (const sample of samples) {
    if (!isDrawn(sample)) {
      previous = undefined;
      continue;
    }
    if (previous) runs.at(-1)!.push(sample);
    else runs.push([sample]);
    previous = sample;
  }
  return runs;
}

/** Of the vertices in each pixel column, keeps the highest and the lowest. The ends always stay. */
export function thinned(run: readonly Vertex[]): Vertex[] {
  const kept = new Set([0, run.length - 1]);
  let low = 0;
  let high = 0;
  run.forEach((vertex, index) => {
    if (Math.floor(vertex.x) !== Math.floor(run[low]!.x)) {
      kept.add(low).add(high);
      low = high = index;
    } else if (vertex.y < run[low]!.y) low = index;
    else if (vertex.y > run[high]!.y) high = index;
  });
  kept.add(low).add(high);
  return run.filter((_, index) => kept.has(index));
}

/** The pixels above a level that its label takes. */
const LABEL_BAND = 20;

/** Where a level's label goes: at the start, unless only the end is clear of the line. All in pixels. */
export function clearEndOf(line: readonly Vertex[], level: number): 'start' | 'end' {
  const crowds = (part: readonly Vertex[]) => part.some(({ y }) => y <= level + 2 && y >= level - LABEL_BAND);
  const quarter = Math.ceil(line.length / 4);
  return crowds(line.slice(0, quarter)) && !crowds(line.slice(-quarter)) ? 'end' : 'start';
}

const at = (x: number, y: number) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Straight strokes, which unlike curves never pass the data's highs and lows. */
export function strokePaths(runs: readonly (readonly Vertex[])[]): { solid: string; dashed: string } {
  const paths = { solid: '', dashed: '' };
  for (const run of runs) {
    let pen: keyof typeof paths | undefined;
    run.slice(1).forEach((to, index) => {
      const from = run[index]!;
      const kind = from.dashed || to.dashed ? 'dashed' : 'solid';
      paths[kind] += `${kind === pen ? '' : `M${at(from.x, from.y)}`}L${at(to.x, to.y)}`;
      pen = kind;
    });
  }
  return paths;
}

/** The area between each run and its base, or `floor` where it has none. */
export function areaPath(runs: readonly (readonly Vertex[])[], floor: number): string {
  return runs
    .filter((run) => run.length > 1)
    .map((run) => {
      const top = run.map(({ x, y }) => at(x, y));
      const bottom = run.map(({ x, base = floor }) => at(x, base)).reverse();
      return `M${[...top, ...bottom].join('L')}Z`;
    })
    .join('');
}

/** Lifts each layer onto those before it. */
export function stackLayers(layers: readonly (readonly Sample[])[]): Sample[][] {
  const tops = new Map<number, number>();
  return layers.map((layer) =>
    layer.map((sample) => {
      if (!isDrawn(sample)) return sample;
      const base = tops.get(sample.x) ?? 0;
      tops.set(sample.x, base + sample.y);
      return { ...sample, base, y: base + sample.y };
    }),
  );
}

export function trianglePath(x: number, y: number, pointing: 'up' | 'down', size = 5): string {
  const reach = pointing === 'up' ? -size : size;
  return `M${at(x, y + reach)}L${at(x + size, y - reach * 0.8)}L${at(x - size, y - reach * 0.8)}Z`;
}
