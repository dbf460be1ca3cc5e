/** Returns the descriptions whose condition is true. Every rule returns such a list, empty for a valid piece. */
export function listViolations(conditions: Record<string, boolean>): string[] {
  return Object.keys(conditions).filter(description => conditions[description]);
}
