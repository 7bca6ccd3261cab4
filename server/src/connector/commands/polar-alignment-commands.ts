import type { RigProfile } from '../../rig-protocol/profile.schemas.ts';
import type { Equipment } from '../nina/equipment.schemas.ts';
import type { CommandContext } from './command-context.ts';
import { CommandError } from './command-errors.ts';

/** N.I.N.A. answers `started procedure` in each of these cases, and then does nothing. */
function findAlignmentProblem(
  profile: RigProfile,
  { camera, mount }: Equipment,
): string | null {
  if (!profile.hasPolarAlignmentPlugin) {
    return 'Install the Three Point Polar Alignment plugin in N.I.N.A., then restart N.I.N.A.';
  }
  if (!camera) return 'Connect the camera first.';
  if (!mount) return 'Connect the mount first.';
  return mount.AtPark ? 'Unpark the mount first.' : null;
}

export async function startPolarAlignment(context: CommandContext) {
  const { aligner } = context.rig;
  const equipment = await context.getInitialEquipment();
  const profile = await context.rig.profile.refreshProfile();
  const problem = findAlignmentProblem(profile, equipment);
  if (problem) throw new CommandError('refused', problem);
  if (!profile.site) {
    throw new CommandError(
      'refused',
      "Set your latitude and longitude in N.I.N.A.'s options first.",
    );
  }

  await aligner.startAlignment(profile.site.lat, context.signal);
  await context.confirmState({
    isDone: () => {
      const { state, message, correction } = aligner.alignment;
      if (state === 'failed' && message)
        throw new CommandError('failed', message);
      return message !== null || correction !== null;
    },
    isBusy: () => aligner.isAligning(),
    failure: 'Polar alignment did not start.',
  });
}

export function stopPolarAlignment(context: CommandContext) {
  return context.rig.aligner.stopAlignment();
}
