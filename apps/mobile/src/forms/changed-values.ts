/** Keeps the values that the user edited, so that a PATCH does not overwrite someone else's change to another field. */
export function pickChangedValues<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name]) => dirtyFields[name as keyof Values],
    ),
  ) as Partial<Values>;
}
