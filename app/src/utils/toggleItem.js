/** Returns a copy of `items` with `item` removed if present, or else appended. */
export const toggleItem = (items, item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
