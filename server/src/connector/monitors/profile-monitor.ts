import { isDeepStrictEqual } from 'node:util';

import { z } from 'zod';

import type { RigProfile } from '../../rig-protocol/profile.schemas.ts';
import { savedSequenceNameSchema } from '../../rig-protocol/sequence-plan.schemas.ts';
import type { Equipment } from '../nina/equipment.schemas.ts';
import type { NinaClient } from '../nina/nina-client.ts';
import {
  fetchHorizon,
  fetchProfile,
  fetchSavedSequenceNames,
  fetchUtcOffsetMinutes,
  hasPolarAlignmentPlugin,
} from '../nina/nina-queries.ts';
import {
  buildRigProfile,
  getSensor,
  listSelectedDevices,
  sensorSchema,
  UNKNOWN_SENSOR,
} from '../nina/rig-profile.ts';
import type { StatePublisher } from '../server/state-publisher.ts';
import type { StateFile } from '../state/state-file.ts';

const MAX_SAVED_SEQUENCE_COUNT = 500;

/** What is needed while the camera is disconnected or N.I.N.A. is closed. */
export const profileCacheSchema = z.object({
  sensor: sensorSchema.default(UNKNOWN_SENSOR),
  imageDirectory: z.string().default(''),
  /** By kind, for every device that the rig has ever had; empty until it has been connected. */
  deviceNames: z.record(z.string(), z.string()).default({}),
});

type ProfileCache = z.infer<typeof profileCacheSchema>;

/** Publishes what changes rarely: site, horizon, optics, filters and saved sequences. */
export class ProfileMonitor {
  utcOffsetMinutes = 0;
  private hasPolarAlignmentPlugin = false;
  private mount: Equipment['mount'] = null;

  constructor(
    private readonly nina: NinaClient,
    private readonly publisher: StatePublisher,
    private readonly cache: StateFile<ProfileCache>,
  ) {}

  getDeviceNames(): Record<string, string> {
    return this.cache.value.deviceNames;
  }

  async observeEquipment(equipment: Equipment): Promise<void> {
    const { camera, mount } = equipment;
    this.mount = mount;
    const connectedNames = Object.entries(equipment).flatMap(
      ([kind, device]) => (device ? [[kind, device.Name] as const] : []),
    );
    await this.cache.update({
      deviceNames: {
        ...this.getDeviceNames(),
        ...Object.fromEntries(connectedNames),
      },
    });

    const sensor = camera && getSensor(camera);
    if (!sensor || isDeepStrictEqual(sensor, this.cache.value.sensor)) return;
    await this.cache.update({ sensor });
    await this.refreshProfile();
  }

  /** Plugins load only when N.I.N.A. starts. */
  async refreshPlugins(): Promise<void> {
    this.hasPolarAlignmentPlugin = await hasPolarAlignmentPlugin(this.nina);
  }

  async refreshSettings(): Promise<void> {
    await this.refreshProfile();
    this.utcOffsetMinutes = await fetchUtcOffsetMinutes(this.nina);
    const names = (await fetchSavedSequenceNames(this.nina))
      .filter((name) => savedSequenceNameSchema.safeParse(name).success)
      .slice(0, MAX_SAVED_SEQUENCE_COUNT);
    this.publisher.publishMessage({ type: 'savedSequences', names });
  }

  async refreshProfile(): Promise<RigProfile> {
    const [ninaProfile, horizon] = await Promise.all([
      fetchProfile(this.nina),
      fetchHorizon(this.nina),
    ]);
    const unnamedDevices = listSelectedDevices(ninaProfile).map(
      (kind) => [kind, ''] as const,
    );
    await this.cache.update({
      imageDirectory: ninaProfile.ImageFileSettings.FilePath,
      deviceNames: {
        ...Object.fromEntries(unnamedDevices),
        ...this.getDeviceNames(),
      },
    });
    const profile = buildRigProfile({
      profile: ninaProfile,
      horizon,
      sensor: this.cache.value.sensor,
      mount: this.mount,
      hasPolarAlignmentPlugin: this.hasPolarAlignmentPlugin,
    });
    this.publisher.publishMessage({ type: 'profile', profile });
    return profile;
  }
}
