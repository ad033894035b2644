export function without<T>(items: readonly T[], others: readonly T[]): T[] {
  const excluded = new Set(others);
  return items.filter(item => !excluded.has(item));
}

export function toggled<T>(items: readonly T[], item: T): T[] {
  return items.includes(item) ? without(items, [item]) : [...items, item];
}

export function moved<T>(items: readonly T[], from: number, to: number): T[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}
