// Reads the fields of a request from an operation of the OpenAPI document.
import { TEST_DATE, toBerlinInstant } from "../../support/times";

export const UNKNOWN_ID = "11111111-1111-4111-8111-111111111111";

const EXAMPLES_BY_FORMAT = {
  uuid: UNKNOWN_ID,
  date: TEST_DATE,
  "date-time": toBerlinInstant("07:00"),
  boolean: true,
  string: "Example",
};

/** Follows a reference, and takes the first alternative of a union. `format` falls back to the type. */
function resolveSchema(document, schema) {
  const target = schema.$ref
    ? document.components.schemas[schema.$ref.split("/").at(-1)]
    : (schema.anyOf ?? schema.oneOf)?.[0];
  if (target) {
    return resolveSchema(document, target);
  }
  return { ...schema, format: schema.format ?? [schema.type].flat()[0] };
}

function buildExample(document, unresolvedSchema) {
  const schema = resolveSchema(document, unresolvedSchema);
  if (schema.items) {
    return [buildExample(document, schema.items)];
  }
  if (schema.properties) {
    return Object.fromEntries(
      (schema.required ?? []).map((name) => [
        name,
        buildExample(document, schema.properties[name]),
      ]),
    );
  }
  return (
    schema.enum?.[0] ?? schema.minimum ?? EXAMPLES_BY_FORMAT[schema.format]
  );
}

function listNestedFields(document, unresolvedSchema, path, parentExamples) {
  const schema = resolveSchema(document, unresolvedSchema);
  const children = schema.items
    ? [[0, schema.items]]
    : Object.entries(schema.properties ?? {});
  const examples = [...parentExamples, buildExample(document, schema)];
  return [
    { path, parentExamples, schema },
    ...children.flatMap(([key, child]) =>
      listNestedFields(document, child, [...path, key], examples),
    ),
  ];
}

/** Lists every path parameter, query parameter and JSON value, required or optional, at any depth. */
export function listRequestFields(document, route) {
  const [method, pattern] = route.split(" ");
  const { parameters = [], requestBody } =
    document.paths[pattern.replace("~", "/v1/companies/{companyId}")][
      method.toLowerCase()
    ];
  const parameterFields = parameters.flatMap(({ name, schema, in: location }) =>
    listNestedFields(
      document,
      schema,
      [location === "path" ? "params" : "query", name],
      [{}, {}],
    ),
  );
  const bodySchema = requestBody?.content["application/json"]?.schema;
  return bodySchema
    ? [
        ...parameterFields,
        ...listNestedFields(document, bodySchema, ["body"], [{}]),
      ]
    : parameterFields;
}

/** Returns a copy of `parent` with `value` at the field's path. An absent parent is filled from its schema. */
export function setField(parent, { path, parentExamples }, value) {
  if (path.length === 0) {
    return value;
  }
  const source = parent ?? parentExamples[0];
  const copy = Array.isArray(source) ? [...source] : { ...source };
  const child = {
    path: path.slice(1),
    parentExamples: parentExamples.slice(1),
  };
  copy[path[0]] = setField(copy[path[0]], child, value);
  return copy;
}
