import { TEST_DATE } from "../../support/times";
import { listExtremeValues, WRONG_TYPES } from "./bad-values";
import { setField } from "./request-fields";

const WRONG_TYPES_PER_FIELD = 2;
const COMBINATIONS_PER_FIELD = 2;
// The ends of the supported and of the four-digit years, and the days on which Berlin's clocks change.
const EXTREME_DATES = [
  "0000-01-01",
  "2000-01-01",
  "2099-12-31",
  "9999-12-31",
  "2026-10-25",
  "2027-03-28",
];

function pickItems(random, items, count) {
  return Array.from({ length: count }, () => random.pickItem(items));
}

/** Moves all dates together, so that the request's ranges stay valid. */
function listMovedRequests(request) {
  const json = JSON.stringify(request);
  return json.includes(TEST_DATE)
    ? EXTREME_DATES.map((date) => JSON.parse(json.replaceAll(TEST_DATE, date)))
    : [];
}

function mutateEachField(request, fields, { random, recordIds }) {
  return fields.flatMap((field) =>
    [
      undefined,
      ...listExtremeValues(field),
      ...pickItems(random, WRONG_TYPES, WRONG_TYPES_PER_FIELD),
      ...(field.schema.format === "uuid" && field.path[0] === "body"
        ? recordIds
        : []),
    ].map((value) => setField(request, field, value)),
  );
}

function mutateFieldPairs(request, fields, { random }) {
  const valueFields = fields.filter(
    ({ schema }) => !["uuid", "object", "array"].includes(schema.format),
  );
  return valueFields.flatMap((field) =>
    pickItems(random, valueFields, COMBINATIONS_PER_FIELD).map((otherField) =>
      setField(
        setField(request, field, random.pickItem(listExtremeValues(field))),
        otherField,
        random.pickItem(listExtremeValues(otherField)),
      ),
    ),
  );
}

/** `options.recordIds` are ids of existing records of any type, which replace each id in the body. */
export function mutateRequest(request, fields, options) {
  return [
    ...listMovedRequests(request),
    ...mutateEachField(request, fields, options),
    ...mutateFieldPairs(request, fields, options),
  ];
}
