/** Groups thousands as `formatMoney` does: "6,868". */
export function formatQuantity(qty: number): string {
  return qty.toLocaleString('en-US');
}
