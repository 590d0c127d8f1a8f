/** A curve through evenly spaced values, drawn from the top left corner of its parent. */
export interface LineGraphProps {
  /** At least two. The first lies on the left edge and the last on the right edge. */
  values: number[];
  /** The value at the top edge, greater than 0. The bottom edge is 0. */
  maxValue: number;
  width: number;
  height: number;
}
