// Exact arithmetic on decimal strings. A null amount is unknown, not zero.

function parseCents(amount: string): bigint {
  const [units = "", fraction = ""] = amount.split(".");
  return BigInt(`${units}${fraction.padEnd(2, "0")}`);
}

function formatCents(cents: bigint): string {
  const digits = String(cents < 0n ? -cents : cents).padStart(3, "0");
  return `${cents < 0n ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Adds the known amounts. The sum is unknown only if there are amounts and none is known. */
export function sumAmounts(amounts: (string | null)[]): string | null {
  const knownAmounts = amounts.filter((amount) => amount !== null);
  if (amounts.length > 0 && knownAmounts.length === 0) {
    return null;
  }
  return formatCents(
    knownAmounts.reduce((sum, amount) => sum + parseCents(amount), 0n),
  );
}

export function calculateMargin(
  revenue: string | null,
  cost: string | null,
): string | null {
  return revenue === null || cost === null
    ? null
    : formatCents(parseCents(revenue) - parseCents(cost));
}
