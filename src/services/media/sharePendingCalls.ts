/** Concurrent calls with the same `key` share one call of `load`. */
export const sharePendingCalls = <Result>(load: (key: string) => Promise<Result>) => {
  const pendingCalls = new Map<string, Promise<Result>>();
  return (key: string): Promise<Result> => {
    const call = pendingCalls.get(key) ?? load(key).finally(() => pendingCalls.delete(key));
    pendingCalls.set(key, call);
    return call;
  };
};
