/**
 * Shares a selector's last result between screens while its arguments are identical. The result is
 * held weakly by `table`, so it does not outlive the user's records.
 */
export const memoizeSelector = <Table extends object, Inputs extends unknown[], Result>(
  select: (table: Table, ...inputs: Inputs) => Result,
) => {
  const cache = new WeakMap<Table, { inputs: Inputs; result: Result }>();
  return (table: Table, ...inputs: Inputs): Result => {
    const cached = cache.get(table);
    if (cached?.inputs.every((input, index) => input === inputs[index])) {
      return cached.result;
    }
    const result = select(table, ...inputs);
    cache.set(table, { inputs, result });
    return result;
  };
};
