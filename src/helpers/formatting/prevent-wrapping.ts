const NO_BREAK_SPACE = '\u00a0';

/** Keeps a value such as "6 h 15 min" on one line when the text around it wraps. */
export const preventWrapping = (text: string) =>
  text.replaceAll(' ', NO_BREAK_SPACE);
