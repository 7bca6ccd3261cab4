import { once } from 'node:events';
import { get as sendGetRequest, type IncomingMessage } from 'node:http';

import { createParser } from 'eventsource-parser';

import type {
  RecordEvent,
  RecordType,
  StreamEvent,
} from '../src/stream/stream.schemas.ts';
import type { TestAccount } from './test-account.ts';

export interface TestStream {
  events: StreamEvent[];
  getRecords: (type: RecordType) => RecordEvent['record'][];
  isClosed: () => boolean;
  close: () => void;
}

/** Opens the account's event stream and collects its events. */
export async function openTestStream(
  { serverUrl, tokens }: Pick<TestAccount, 'serverUrl' | 'tokens'>,
  onEvent?: (event: StreamEvent) => void,
): Promise<TestStream> {
  const request = sendGetRequest(`${serverUrl}/api/stream`, {
    agent: false,
    headers: { authorization: `Bearer ${tokens.accessToken}` },
  });
  const [response] = (await once(request, 'response')) as [IncomingMessage];

  const events: StreamEvent[] = [];
  const parser = createParser({
    onEvent: ({ data }) => {
      const event = JSON.parse(data) as StreamEvent;
      events.push(event);
      onEvent?.(event);
    },
  });
  response
    .setEncoding('utf8')
    .on('data', (chunk: string) => parser.feed(chunk));

  return {
    events,
    getRecords: (type) =>
      events.flatMap((event) =>
        'record' in event && event.type === type ? [event.record] : [],
      ),
    isClosed: () => response.destroyed,
    close: () => response.destroy(),
  };
}
