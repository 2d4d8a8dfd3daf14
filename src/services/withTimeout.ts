// Bounds the wait for a device call that may never answer.

/** Resolves to null if `promise` has not settled within `timeoutMs`. A late result is ignored. */
export function withTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
