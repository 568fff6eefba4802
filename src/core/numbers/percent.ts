/** `part` of `total` as a whole percentage, rounded half up in integers. Null when there is nothing to count. */
export function percentOf(part: number, total: number): number | null {
  return total === 0 ? null : Math.floor((200 * part + total) / (2 * total));
}
