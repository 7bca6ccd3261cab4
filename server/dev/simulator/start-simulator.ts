import { mkdir } from 'node:fs/promises';

import { LOOPBACK_HOST, startServer } from './api/start-server.ts';
import { createControls } from './create-controls.ts';
import { applyDefaultSettings } from './default-settings.ts';
import { scanFramesDirectory } from './images/frames-directory.ts';
import { createNinaProcess, exitNinaProcess } from './nina-process.ts';
import { createRig } from './rig.ts';
import type { Simulator, SimulatorOptions } from './simulator.types.ts';
import { getRigTime } from './time/rig-time.ts';

/** Starts a stand-in for N.I.N.A. with its Advanced API plugin, on the loopback interface. */
export async function startSimulator(
  options: SimulatorOptions,
): Promise<Simulator> {
  const settings = applyDefaultSettings(options);
  const replay = settings.framesDirectory
    ? await scanFramesDirectory(settings.framesDirectory, settings.equipment)
    : null;
  const rig = createRig(
    { ...settings, equipment: replay?.equipment ?? settings.equipment },
    replay?.files ?? null,
  );
  await mkdir(settings.imageDirectory, { recursive: true });

  let server = await startServer(rig, settings.port);
  const { port } = server;
  const closeSimulator = async () => {
    await Promise.all([server.close(), exitNinaProcess(rig.nina)]);
  };
  return {
    ...createControls(rig),
    url: `http://${LOOPBACK_HOST}:${port}`,
    port,
    replayPlan: replay?.plan ?? null,
    dropSockets: () => server.dropSockets(),
    close: closeSimulator,
    restart: async () => {
      await closeSimulator();
      rig.nina = createNinaProcess(getRigTime(rig));
      server = await startServer(rig, port);
    },
  };
}
