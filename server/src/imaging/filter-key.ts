/** Equal for labels that name the same filter; empty for no filter. */
export function getFilterKey(filter: string | null): string {
  return (filter ?? '').trim().toLowerCase();
}
