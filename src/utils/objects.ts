/** Returns the fields of `values` that differ from `initialValues`. */
export function pickChangedFields<Values extends object>(
  initialValues: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([name, value]) => value !== initialValues[name as keyof Values],
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

/** Caches the result of `calculate` for each immutable object, for as long as the object lives. */
export function memoizeByReference<Key extends object, Result>(
  calculate: (key: Key) => Result,
): (key: Key) => Result {
  const results = new WeakMap<Key, Result>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      result = calculate(key);
      results.set(key, result);
    }
    return result;
  };
}
