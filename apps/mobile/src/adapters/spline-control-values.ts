// react-native-graph draws a B-spline, which misses its points: an isolated peak reaches 2/3 of its height.
// So it is given dense control values whose B-spline is a monotone curve through the real values.

/** The harmonic mean of the adjacent slopes, or 0 at an extremum, which prevents overshoot (Fritsch–Butland). */
function calculateTangent(values: number[], index: number): number {
  const value = values[index] ?? 0;
  const slopeBefore = value - (values[index - 1] ?? value);
  const slopeAfter = (values[index + 1] ?? value) - value;
  if (index === 0 || index === values.length - 1) {
    return slopeBefore + slopeAfter;
  }
  const product = slopeBefore * slopeAfter;
  return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0;
}

/** Cubic Hermite interpolation from `values[index]` (`fraction` 0) to the next value (`fraction` 1). */
function interpolateValue(
  values: number[],
  index: number,
  fraction: number,
): number {
  const [start = 0, end = start] = values.slice(index, index + 2);
  const remainder = 1 - fraction;
  return (
    start +
    (end - start) * fraction ** 2 * (3 - 2 * fraction) +
    calculateTangent(values, index) * fraction * remainder ** 2 -
    calculateTangent(values, index + 1) * fraction ** 2 * remainder
  );
}

/** A B-spline is horizontal between equal neighbors, so it turns exactly at `step` and not beyond it. */
function equalizeNeighbors(samples: number[], step: number): void {
  if (step === 0 || step === samples.length - 1) {
    return;
  }
  const [previous = 0, sample = 0, next = 0] = samples.slice(
    step - 1,
    step + 2,
  );
  const nearest =
    Math.abs(previous - sample) < Math.abs(next - sample) ? previous : next;
  samples.splice(step - 1, 3, nearest, sample, nearest);
}

/** Returns `stepCount + 1` evenly spaced control values. Each of `values` is placed on its nearest step. */
export function calculateControlValues(
  values: number[],
  stepCount: number,
): number[] {
  const valueSteps = values.map((_, index) =>
    Math.round((index * stepCount) / (values.length - 1)),
  );
  const samples = valueSteps.flatMap((step, index) => {
    const length = (valueSteps[index + 1] ?? step + 1) - step;
    return Array.from({ length }, (_, offset) =>
      interpolateValue(values, index, offset / length),
    );
  });

  for (const [index, step] of valueSteps.entries()) {
    if (calculateTangent(values, index) === 0) {
      equalizeNeighbors(samples, step);
    }
  }

  // A B-spline passes through (previous + 4 × control + next) / 6. Solve that for the control value.
  return samples.map((sample, step) => {
    const previous = samples[step - 1];
    const next = samples[step + 1];
    return valueSteps.includes(step) &&
      previous !== undefined &&
      next !== undefined
      ? (6 * sample - previous - next) / 4
      : sample;
  });
}
