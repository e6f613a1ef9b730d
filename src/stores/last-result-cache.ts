type LastResultCache<Result> = (dependencies: readonly unknown[], calculateResult: () => Result) => Result;

function areDependenciesEqual(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((value, index) => Object.is(value, second[index]));
}

/** Returns a `useMemo` that all callers share: it calls `calculateResult` only when `dependencies` change. */
export function createLastResultCache<Result>(): LastResultCache<Result> {
  let entry: { dependencies: readonly unknown[]; result: Result } | undefined;
  return (dependencies, calculateResult) => {
    if (!entry || !areDependenciesEqual(entry.dependencies, dependencies)) {
      entry = { dependencies, result: calculateResult() };
    }
    return entry.result;
  };
}
