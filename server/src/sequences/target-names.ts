import type { SequenceTarget } from '../rig-protocol/sequence-plan.schemas.ts';

function hasSameFraming(
  first: SequenceTarget,
  second: SequenceTarget,
): boolean {
  return (
    first.centerRa === second.centerRa &&
    first.centerDec === second.centerDec &&
    first.rotationDeg === second.rotationDeg
  );
}

/** Frames are stacked by target name, so another framing of one object, such as a mosaic panel, gets a numbered name. */
export function numberRepeatedTargets(
  targets: SequenceTarget[],
): SequenceTarget[] {
  const namedTargets: SequenceTarget[] = [];
  for (const target of targets) {
    const isNameTaken = (candidate: string) =>
      namedTargets.some(
        (other) => other.name === candidate && !hasSameFraming(other, target),
      );
    let name = target.name;
    for (let ordinal = 2; isNameTaken(name); ordinal++)
      name = `${target.name} (${ordinal})`;
    namedTargets.push({ ...target, name });
  }
  return namedTargets;
}
