/** Equal for labels that name the same filter; empty for no filter. */
export const getFilterKey = (filter: string | null): string =>
  (filter ?? '').trim().toLowerCase();
