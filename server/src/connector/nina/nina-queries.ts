import { z } from 'zod';

import { isJpeg } from '../../rig-protocol/file-content.ts';
import {
  autofocusReportSchema,
  equipmentSchema,
  guideGraphSchema,
} from './equipment.schemas.ts';
import {
  historyEventSchema,
  imageEntrySchema,
  logLineSchema,
} from './history.schemas.ts';
import type { NinaClient } from './nina-client.ts';
import { ignoreProtocolError, ignoreRefusal } from './nina-errors.ts';
import { ninaHorizonSchema, ninaProfileSchema } from './profile.schemas.ts';
import { sequenceTreeSchema } from './sequence.schemas.ts';
import { parseUtcOffset } from './timestamps.ts';

const PREVIEW_QUERY = {
  stream: true,
  autoPrepare: true,
  resize: true,
  size: '1200x900',
  quality: 80,
};

const namesSchema = z.array(z.string());

/** For data whose absence must not hold up events, frames or commands. */
function ignoreErrorReply<Result>(
  request: Promise<Result>,
): Promise<Result | null> {
  return ignoreProtocolError(ignoreRefusal(request));
}

export function fetchApplicationStart(nina: NinaClient) {
  return nina.requestJson('/application-start', z.string());
}

export async function fetchUtcOffsetMinutes(nina: NinaClient) {
  return parseUtcOffset(await nina.requestJson('/time', z.string()));
}

export async function hasPolarAlignmentPlugin(nina: NinaClient) {
  const plugins = await nina.requestJson('/application/plugins', namesSchema);
  return plugins.some((name) => /three\W*point\W*polar/i.test(name));
}

export function fetchProfile(nina: NinaClient) {
  return nina.requestJson('/profile/show', ninaProfileSchema, {
    query: { active: true },
  });
}

export function fetchHorizon(nina: NinaClient) {
  return nina.requestJson('/profile/horizon', ninaHorizonSchema);
}

export function fetchEquipment(nina: NinaClient) {
  return nina.requestJson('/equipment/info', equipmentSchema);
}

export function fetchGuideGraph(nina: NinaClient) {
  return ignoreErrorReply(
    nina.requestJson('/equipment/guider/graph', guideGraphSchema),
  );
}

/** The newest report on disk, which may be from another night. */
export function fetchLastAutofocus(nina: NinaClient) {
  return ignoreErrorReply(
    nina.requestJson('/equipment/focuser/last-af', autofocusReportSchema),
  );
}

export function fetchEventHistory(nina: NinaClient) {
  return nina.requestJson('/event-history', z.array(historyEventSchema));
}

export async function fetchImageHistory(nina: NinaClient, startIndex: number) {
  const entries = await nina.requestJson(
    '/image-history',
    z.array(z.unknown()),
    {
      query: { all: true },
    },
  );
  return z.array(imageEntrySchema).parse(entries.slice(startIndex));
}

/** The newest `lineCount` lines, oldest first. */
export async function fetchLogLines(nina: NinaClient, lineCount: number) {
  const lines = await ignoreErrorReply(
    nina.requestJson('/application/logs', z.array(logLineSchema), {
      query: { lineCount },
    }),
  );
  return lines?.reverse() ?? [];
}

export async function fetchSavedSequenceNames(nina: NinaClient) {
  return (
    (await ignoreErrorReply(
      nina.requestJson('/sequence/list-available', namesSchema),
    )) ?? []
  );
}

/** Null until N.I.N.A.'s sequencer is initialized, and while it cannot serialize the tree. */
export function fetchSequenceTree(nina: NinaClient) {
  return ignoreErrorReply(
    nina.requestJson('/sequence/json', sequenceTreeSchema),
  );
}

/** The larger tree, whose nodes have `Issues`. Null when N.I.N.A. cannot serialize it. */
export function fetchSequenceState(nina: NinaClient) {
  return ignoreProtocolError(
    nina.requestJson('/sequence/state', sequenceTreeSchema),
  );
}

/** Prefers the thumbnail, which is ready at once; a full preview takes N.I.N.A. seconds. */
export async function fetchPreviewJpeg(nina: NinaClient, imageIndex: number) {
  const fetchJpeg = async (path: string, query = {}) => {
    const { body } = await nina.sendRequest(path, { query });
    return isJpeg(body) ? body : null;
  };
  return (
    (await fetchJpeg(`/image/thumbnail/${imageIndex}`)) ??
    (await fetchJpeg(`/image/${imageIndex}`, PREVIEW_QUERY))
  );
}
