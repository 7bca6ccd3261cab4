/** Drops case, accents, punctuation, spaces and leading zeros: "NGC 0224" becomes "ngc224". */
export function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(^|\D)0+(?=\d)/g, '$1')
    .replace(/[^a-z0-9α-ω]/g, '');
}
