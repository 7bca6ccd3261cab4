import { z } from 'zod';

import { nameSchema } from './values.schemas.ts';

export const pairingRequestSchema = z.object({ code: nameSchema });

export const pairingResponseSchema = z.object({ rigToken: z.string() });
