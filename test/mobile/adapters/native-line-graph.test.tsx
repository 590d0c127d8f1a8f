import { render } from "@testing-library/react-native";
import { NativeLineGraph } from "@tidyshift/mobile/src/adapters/NativeLineGraph";
import { LineGraph } from "react-native-graph";
// The package does not export its path builder, which decides where the curve is drawn.
import { createGraphPath } from "../../../node_modules/react-native-graph/lib/module/CreateGraphPath";

jest.mock("react-native-graph", () => ({ LineGraph: jest.fn(() => null) }));
jest.mock("@shopify/react-native-skia", () => ({
  Skia: { Path: { Make: () => ({ moveTo: jest.fn(), cubicTo: jest.fn() }) } },
}));

// With maxValue equal to the height, one unit of value is one point.
const HEIGHT = 140;
const MONTH_VALUES = Array.from(
  { length: 31 },
  (_, index) => [120, 140, 15, 133, 140, 0, 0][index % 7],
);

/** Returns the knots of the path that the library draws, relative to the bottom left corner of the plot. */
function drawCurve(values, width) {
  render(
    <NativeLineGraph
      values={values}
      maxValue={HEIGHT}
      width={width}
      height={HEIGHT}
    />,
  );
  const [{ points, range, horizontalPadding, verticalPadding, style }] =
    LineGraph.mock.lastCall;
  const path = createGraphPath({
    pointsInRange: points,
    range,
    horizontalPadding,
    verticalPadding,
    canvasWidth: style[1].width,
    canvasHeight: style[1].height,
  });
  return [...path.moveTo.mock.calls, ...path.cubicTo.mock.calls].map(
    (coordinates) => ({
      x: coordinates.at(-2) - horizontalPadding,
      value: HEIGHT + verticalPadding - coordinates.at(-1),
    }),
  );
}

describe.each([
  ["an isolated peak", [0, 0, 140, 0, 0], 271.5],
  ["equal values", [80, 80, 80], 270],
  ["two values one day apart", [0, 140], 7],
  ["31 days on a wide phone", MONTH_VALUES, 322],
  ["31 days on a narrow phone", MONTH_VALUES, 187],
])("%s", (_name, values, width) => {
  test("the curve passes within a point of every value", () => {
    const knots = drawCurve(values, width);

    const missedValues = values.filter((value, index) => {
      const x = (index * width) / (values.length - 1);
      return !knots.some(
        (knot) =>
          Math.abs(knot.x - x) <= 2 && Math.abs(knot.value - value) <= 1,
      );
    });

    expect(missedValues).toEqual([]);
  });

  test("the curve stays within a point of the range of the values", () => {
    const drawnValues = drawCurve(values, width).map(({ value }) => value);

    expect(Math.max(...drawnValues)).toBeLessThanOrEqual(
      Math.max(...values) + 1,
    );
    expect(Math.min(...drawnValues)).toBeGreaterThanOrEqual(
      Math.min(...values) - 1,
    );
  });
});
