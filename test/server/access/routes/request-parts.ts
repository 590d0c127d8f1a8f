import { randomUUID } from "node:crypto";
import { TEST_DATE } from "../../../support/times";

export const RANGE = { from: TEST_DATE, to: TEST_DATE };

export function addId(body) {
  return { id: randomUUID(), ...body };
}

export function buildRecordRequest({ id }) {
  return { params: { id } };
}
