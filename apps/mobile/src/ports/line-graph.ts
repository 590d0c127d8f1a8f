/** The graph fills its parent. */
export interface LineGraphProps {
  points: { date: Date; value: number }[];
}
