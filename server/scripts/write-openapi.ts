import { writeFile } from 'node:fs/promises';

import { createOpenApiDocument } from '../src/http/openapi-document.ts';
import { accountOperations } from '../src/accounts/accounts.schemas.ts';
import { approvalOperations } from '../src/approvals/approvals.schemas.ts';
import { authOperations } from '../src/auth/auth.schemas.ts';
import { calibrationOperations } from '../src/calibration/calibration.schemas.ts';
import { catalogOperations } from '../src/catalog/catalog.schemas.ts';
import { commandOperations } from '../src/commands/commands.schemas.ts';
import { developmentOperations } from '../src/developments/developments.schemas.ts';
import { deviceOperations } from '../src/devices/devices.schemas.ts';
import { eventOperations } from '../src/events/events.schemas.ts';
import { frameOperations } from '../src/frames/frames.schemas.ts';
import { healthOperations } from '../src/health/health.schemas.ts';
import { imageOperations } from '../src/images/images.schemas.ts';
import { nightOperations } from '../src/nights/nights.schemas.ts';
import { notificationOperations } from '../src/notifications/notifications.schemas.ts';
import { rigOperations } from '../src/rigs/rigs.schemas.ts';
import { runOperations } from '../src/runs/runs.schemas.ts';
import { sequenceOperations } from '../src/sequences/sequences.schemas.ts';
import { siteOperations } from '../src/sites/sites.schemas.ts';
import { skyImageOperations } from '../src/sky-image/sky-image.schemas.ts';
import { storageOperations } from '../src/storage/storage.schemas.ts';
import { streamOperations } from '../src/stream/stream.schemas.ts';
import { uploadOperations } from '../src/uploads/uploads.schemas.ts';
import { weatherOperations } from '../src/weather/weather.schemas.ts';

const document = createOpenApiDocument({
  ...accountOperations,
  ...approvalOperations,
  ...authOperations,
  ...calibrationOperations,
  ...catalogOperations,
  ...commandOperations,
  ...developmentOperations,
  ...deviceOperations,
  ...eventOperations,
  ...frameOperations,
  ...healthOperations,
  ...imageOperations,
  ...nightOperations,
  ...notificationOperations,
  ...rigOperations,
  ...runOperations,
  ...sequenceOperations,
  ...siteOperations,
  ...skyImageOperations,
  ...storageOperations,
  ...streamOperations,
  ...uploadOperations,
  ...weatherOperations,
});

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
