/** What `work` gives, or `late` after `ms`. The work itself carries on. */
export function withTimeLimit<T, Late>(
  work: Promise<T>,
  ms: number,
  late: Late,
): Promise<T | Late> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, ms, late);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
