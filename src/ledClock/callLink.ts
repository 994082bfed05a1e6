/** Resolves to null when `call` throws or rejects, so that no link failure reaches a store. */
export async function callLink<Result>(call: () => Promise<Result>): Promise<Result | null> {
  try {
    return await call();
  } catch {
    return null;
  }
}
