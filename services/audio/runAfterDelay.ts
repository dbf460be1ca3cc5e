/** Calls `action` after `delayMs`, or at once when that is not positive. Returns a function that cancels the call. */
export function runAfterDelay(action: () => void, delayMs: number): () => void {
  if (delayMs <= 0) {
    action();
    return () => {};
  }
  const timer = setTimeout(action, delayMs);
  return () => clearTimeout(timer);
}
