export const PLOT_HEIGHT = 140;
const MAX_TICK_INTERVAL_COUNT = 4;

export interface ChartPoint {
  /** Null if unknown, which leaves a gap in the curve. */
  value: number | null;
  valueLabel: string;
  periodLabel: string;
}

export interface ChartScale {
  width: number;
  /** The number of evenly spaced positions on the x axis. */
  positionCount: number;
  maxValue: number;
}

/** Round, whole values from 0 to at least `maxValue`. There are always two or more. */
export function calculateTicks(maxValue: number): number[] {
  const minInterval = Math.max(1, maxValue / MAX_TICK_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  const interval =
    magnitude *
    ([1, 2, 5].find((factor) => factor * magnitude >= minInterval) ?? 10);
  const intervalCount = Math.max(1, Math.ceil(maxValue / interval));
  return Array.from(
    { length: intervalCount + 1 },
    (_, index) => index * interval,
  );
}

/** A single position is centered. */
export function getX(
  { width, positionCount }: ChartScale,
  index: number,
): number {
  return positionCount === 1
    ? width / 2
    : (index * width) / (positionCount - 1);
}

export function getY({ maxValue }: ChartScale, value: number): number {
  return PLOT_HEIGHT * (1 - value / maxValue);
}

/** The inverse of `getX`, not clamped. */
export function getNearestIndex(
  { width, positionCount }: ChartScale,
  x: number,
): number {
  return Math.round((x / width) * (positionCount - 1));
}

interface CurveSegment {
  startIndex: number;
  values: [number, ...number[]];
}

/** Splits `points` at unknown values. */
export function listCurveSegments(points: ChartPoint[]): CurveSegment[] {
  const segments: CurveSegment[] = [];
  for (const [index, { value }] of points.entries()) {
    if (value === null) {
      continue;
    }
    const segment = segments.at(-1);
    if (segment && segment.startIndex + segment.values.length === index) {
      segment.values.push(value);
    } else {
      segments.push({ startIndex: index, values: [value] });
    }
  }
  return segments;
}
