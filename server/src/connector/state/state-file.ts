import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import type { Logger } from 'pino';
import type { z } from 'zod';

import type { Runtime } from '../connector.types.ts';
import { readJsonFile, writeJsonFile } from './json-file.ts';
import { logWriteFailure } from './write-failure.ts';

/** A record that is read from memory and survives a restart. */
export class StateFile<Value extends object> {
  private constructor(
    private readonly path: string,
    private readonly logger: Logger,
    public value: Readonly<Value>,
  ) {}

  /** Every field of `schema` needs a default, which gives the initial value. */
  static async open<Value extends object>(
    { stateDirectory, logger }: Runtime,
    fileName: string,
    schema: z.ZodType<Value>,
  ): Promise<StateFile<Value>> {
    const path = join(stateDirectory, fileName);
    const value = (await readJsonFile(path, schema)) ?? schema.parse({});
    return new StateFile(path, logger, value);
  }

  /** Changes `value` at once. A failed write is only logged. */
  async update(changes: Partial<Value>): Promise<void> {
    const value = { ...this.value, ...changes };
    if (isDeepStrictEqual(value, this.value)) return;
    this.value = value;
    await logWriteFailure(
      this.logger,
      this.path,
      writeJsonFile(this.path, value),
    );
  }
}
