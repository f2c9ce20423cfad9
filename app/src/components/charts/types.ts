import type { ReactNode } from 'react';
import type { Scale } from './geometry/scale';
import type { Axis, XOf } from './geometry/xAxis';

export interface CursorProps<X> {
  /** The ends of the x axis. By default, the data's. */
  xDomain?: readonly [from: X, to: X];
  /** With `onCursor`, the cursor is the screen's and stays where it was put. Without, it shows only while touched. */
  cursor?: X;
  onCursor?: (x: X) => void;
}

export interface ChartProps<A extends Axis> extends CursorProps<XOf<A>> {
  /** Names the chart for screen readers, who also get a summary of its data. */
  label: string;
  axis: A;
  /** The values are money in this currency. */
  currency?: string;
  formatValue?: (value: number) => string;
  /** The title of the read-out. */
  formatX?: (x: XOf<A>) => string;
  height?: number;
  /** False for a screen that shows the values at the cursor by itself. */
  readout?: boolean;
  /** By default there is a legend when there is more than one series. */
  legend?: boolean;
  testID?: string;
}

/** The drawing area, in pixels. */
export interface Plot {
  x: Scale;
  y: Scale;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface LegendEntry {
  label: string;
  color: string;
  mark: 'line' | 'dashed' | 'block' | 'wash' | 'dot' | 'up' | 'down';
}

/** One line of the read-out. */
export interface Reading {
  label: string;
  text?: string;
  color?: string;
  /** Where the cursor's dot goes. */
  y?: number;
}

export interface ScrubberProps {
  summary: string;
  height: number;
  /** The finger or the mouse is this far from the left edge. */
  onPoint: (x: number) => void;
  onStep: (step: -1 | 1) => void;
  onEnd: (how: 'lifted' | 'left') => void;
  children: ReactNode;
}
