/** N.I.N.A. drops, replaces or spells out everything but ASCII letters and digits. */
function isAsciiFormOf(asciiName: string, typedName: string): boolean {
  const pattern = typedName.split(/[^A-Za-z0-9]+/).join('.*');
  return new RegExp(`^${pattern}$`).test(asciiName);
}

/** Returns the planned name, as the user typed it, for the name that N.I.N.A. gave a frame. */
export function restoreTargetName(
  frameName: string | null,
  plannedNames: string[],
): string | null {
  if (plannedNames.length === 1) return plannedNames[0] ?? null;
  if (frameName === null || plannedNames.includes(frameName)) return frameName;
  return (
    plannedNames.find((name) => isAsciiFormOf(frameName, name)) ?? frameName
  );
}
