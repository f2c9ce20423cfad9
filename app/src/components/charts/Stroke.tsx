import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { areaPath, strokePaths, type Vertex } from './geometry/paths';

interface StrokeProps {
  /** In pixels. */
  runs: readonly (readonly Vertex[])[];
  color: string;
  /** Draws a fill that fades from the line down to this height. */
  fadeTo?: number;
}

const WIDTH = 2;

/** A line with its gaps, its dashed stretches, and a dot for each point that stands alone. */
export function Stroke({ runs, color, fadeTo }: StrokeProps) {
  const gradient = `fade${useId().replace(/\W/g, '')}`;
  const { solid, dashed } = strokePaths(runs);
  const pen = { stroke: color, strokeWidth: WIDTH, strokeLinejoin: 'round', fill: 'none' } as const;
  return (
    <>
      {fadeTo !== undefined && (
        <>
          <Defs>
            <LinearGradient id={gradient} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.28} />
              <Stop offset="1" stopColor={color} stopOpacity={0.01} />
            </LinearGradient>
          </Defs>
          <Path d={areaPath(runs, fadeTo)} fill={`url(#${gradient})`} />
        </>
      )}
      {dashed !== '' && <Path d={dashed} {...pen} strokeDasharray="5 4" />}
      {solid !== '' && <Path d={solid} {...pen} strokeLinecap="round" />}
      {runs.map(
        ([lone, next], index) =>
          lone && !next && <Circle key={index} cx={lone.x} cy={lone.y} r={WIDTH + 1} fill={color} />,
      )}
    </>
  );
}
