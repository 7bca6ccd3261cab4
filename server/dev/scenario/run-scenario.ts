import { searchCatalog } from '../../src/catalog/catalog.service.ts';
import { DEFAULT_TIMINGS } from '../../src/connector/timings.ts';
import type { SequenceInput } from '../../src/sequences/sequences.schemas.ts';
import { createSequence } from '../../src/sequences/sequences.service.ts';
import { addMilliseconds, HOUR_MS } from '../../src/time.ts';
import { saveForecast } from '../../src/weather/weather.service.ts';
import { markAccountSeeded } from '../dev-accounts.ts';
import type { Scenario } from './scenario.types.ts';
import { seedHistory } from './seed-history.ts';
import { buildSequence, listExposures } from './sequences.ts';
import { startTonight } from './start-tonight.ts';

/** Simulated seconds per real second after the seeding: tonight's run goes on for most of an hour. */
const LIVE_TIME_SCALE = 8;

const FRAMES_PER_FILTER = 6;
const SPARE_SEQUENCE_STATES = ['ready', 'ready', 'draft'] as const;

const FORECAST_HOUR_COUNT = 96;
/** Hourly from the start of tonight's run, repeated. */
const CLOUD_COVER_PERCENTS = [
  5, 10, 25, 40, 10, 0, 0, 5, 15, 30, 55, 70, 60, 35, 20, 10, 5,
];

async function postForecast({
  context,
  accountId,
  schedule,
}: Scenario): Promise<void> {
  const firstHour = new Date(
    Math.floor(schedule.tonight.startTime.getTime() / HOUR_MS) * HOUR_MS,
  );
  const hours = Array.from(
    { length: FORECAST_HOUR_COUNT },
    (_value, index) => ({
      at: addMilliseconds(firstHour, index * HOUR_MS).toISOString(),
      cloudCoverPercent:
        CLOUD_COVER_PERCENTS[index % CLOUD_COVER_PERCENTS.length] ?? 0,
    }),
  );
  await saveForecast(context, accountId, hours);
}

/** In a replay, the sequence captures each light of the frames directory once. */
function buildIdleSequence({ schedule, rig }: Scenario): SequenceInput {
  const { target } = schedule.tonight;
  const { replayPlan } = rig.simulator;
  if (!replayPlan)
    return buildSequence(target, listExposures(target, FRAMES_PER_FILTER));
  const name = replayPlan.targetName;
  // The id selects the thumbnail. A name such as `m27_lights` starts with the designation.
  const [{ id } = target] = searchCatalog(name.replace(/_.*/, ''));
  return {
    ...buildSequence({ ...target, id, name }, replayPlan.exposures),
    name,
  };
}

function buildSpareSequences({ schedule }: Scenario): SequenceInput[] {
  return SPARE_SEQUENCE_STATES.flatMap((state, index) => {
    const target = schedule.spareTargets[index];
    return target
      ? {
          ...buildSequence(target, listExposures(target, FRAMES_PER_FILTER)),
          state,
        }
      : [];
  });
}

async function createSequences(
  { context, accountId }: Scenario,
  inputs: SequenceInput[],
): Promise<void> {
  // Plan lists the newest sequence first.
  for (const input of inputs.toReversed())
    await createSequence(context, accountId, input);
}

async function runFullScenario(scenario: Scenario): Promise<void> {
  const { isSeeded, schedule, rig } = scenario;
  await postForecast(scenario);
  if (!isSeeded) {
    console.log(
      "Capturing the observer's earlier nights, then tonight's first hours. You can sign in meanwhile.",
    );
    await seedHistory(scenario);
    await createSequences(scenario, buildSpareSequences(scenario));
  }
  await startTonight(scenario);

  rig.simulator.setTimeScale(LIVE_TIME_SCALE);
  await rig.restartConnector(DEFAULT_TIMINGS);
  rig.simulator.resumeExposures();
  console.log(
    `The observer's night is under way: ${schedule.tonight.target.name} from ${schedule.site.name}.`,
  );
}

/** Fills the `observer` account, then leaves its rig running on the real time. */
export async function runScenario(scenario: Scenario): Promise<void> {
  const { settings, context, accountId, isSeeded } = scenario;
  if (settings.scenario === 'full') await runFullScenario(scenario);
  else if (!isSeeded)
    await createSequences(scenario, [buildIdleSequence(scenario)]);
  await markAccountSeeded(context, accountId, settings);
}
