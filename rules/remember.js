/** `compute`, run once for each object that it is given. */
export function remember(compute) {
  const results = new WeakMap();
  return (input) => {
    if (!results.has(input)) results.set(input, compute(input));
    return results.get(input);
  };
}

/** `compute`, run again only when an argument differs from the last call's. */
export function rememberLast(compute) {
  let last = null;
  return (...inputs) => {
    if (!last?.inputs.every((input, at) => input === inputs[at]))
      last = { inputs, result: compute(...inputs) };
    return last.result;
  };
}
