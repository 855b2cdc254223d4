/**
 * Splits `totalWidth` into one width for each of `preferredWidths`. The widths are equal if that
 * satisfies every preference. Otherwise each is at least `minWidth`, and the smallest preferences
 * are satisfied first, which satisfies the most.
 */
export function distributeWidth(
  totalWidth: number,
  preferredWidths: number[],
  minWidth: number,
): number[] {
  const count = preferredWidths.length;
  if (Math.max(...preferredWidths) <= totalWidth / count) {
    return preferredWidths.map(() => totalWidth / count);
  }
  const cells = preferredWidths.map(width => ({ extraWidth: Math.max(0, width - minWidth) }));
  let spareWidth = totalWidth - count * minWidth;
  for (const cell of [...cells].sort((first, second) => first.extraWidth - second.extraWidth)) {
    cell.extraWidth = Math.min(cell.extraWidth, spareWidth);
    spareWidth -= cell.extraWidth;
  }
  return cells.map(({ extraWidth }) => minWidth + extraWidth + spareWidth / count);
}
