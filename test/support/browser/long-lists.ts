import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";

const ROW_COUNT = 3000;
const MIN_ROW_SIZE = 30;
const ROW_ID_KEYS = ["id", "shiftId", "siteId", "memberId"];

/** Returns ROW_COUNT copies of `row`, each with ids of its own, which are added to `rowIds`. */
export function copyRow(row, rowIds = new Set()) {
  return Array.from({ length: ROW_COUNT }, () => {
    const newIds = ROW_ID_KEYS.filter((key) => key in row).map((key) => [
      key,
      randomUUID(),
    ]);
    newIds.forEach(([, id]) => rowIds.add(id));
    return { ...row, ...Object.fromEntries(newIds) };
  });
}

/**
 * Replaces the array at `keyPath` in the server's responses for `urlPattern` with ROW_COUNT copies of its first row.
 * Returns an array that collects the URL of every request that names one of the copies.
 */
export async function lengthenResponses(page, urlPattern, keyPath = "items") {
  const rowIds = new Set();
  const rowRequestUrls = [];
  page.on("request", (request) => {
    if (
      request
        .url()
        .split(/[/?&=]/)
        .some((part) => rowIds.has(part))
    ) {
      rowRequestUrls.push(request.url());
    }
  });
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    const rows = keyPath.split(".").reduce((parent, key) => parent[key], json);
    if (rows.length > 0) {
      rows.splice(0, rows.length, ...copyRow(rows[0], rowIds));
    }
    await route.fulfill({ response, json });
  });
  return rowRequestUrls;
}

/** Runs in the page. A sheet is a dialog, and screens behind the front one have no size. */
function findLongList(minLength) {
  const layer =
    [...document.querySelectorAll("[aria-modal]")].at(-1) ?? document.body;
  return [...layer.querySelectorAll("div")].findLast(
    (element) =>
      /auto|scroll/.test(getComputedStyle(element).overflow) &&
      Math.max(element.scrollHeight, element.scrollWidth) >= minLength,
  );
}

/** Runs in the page. The rows are the largest group of siblings in the list. */
function countRows(list) {
  return Math.max(
    ...[...list.querySelectorAll("div")].map(
      ({ childElementCount }) => childElementCount,
    ),
  );
}

/** Waits for a list that is ROW_COUNT rows long. Returns the most rows that it mounts, at its start or in its middle. */
export async function countMountedRows(page) {
  const list = await page.waitForFunction(
    findLongList,
    ROW_COUNT * MIN_ROW_SIZE,
  );
  const startRowCount = await list.evaluate(countRows);
  const startMarkup = await list.innerHTML();

  await list.evaluate((element) => {
    element.scrollTop = element.scrollHeight / 2;
    element.scrollLeft = element.scrollWidth / 2;
  });
  await expect
    .poll(async () => (await list.innerHTML()) !== startMarkup)
    .toBe(true);

  return Math.max(startRowCount, await list.evaluate(countRows));
}
