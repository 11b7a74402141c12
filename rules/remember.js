/** `compute`, run once for each object that it is given. */
export function remember(compute) {
  const results = new WeakMap();
  return (input) => {
    if (!results.has(input)) results.set(input, compute(input));
    return results.get(input);
  };
}
