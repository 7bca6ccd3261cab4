import {
  type QueryClient,
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef } from 'react';

import { getCommand, listActiveCommands } from '@/api/sdk.gen';
import type { Command, CommandType, DeviceKind } from '@/api/types.gen';
import {
  type CommandFailure,
  describeCommandFailure,
  describeRequestFailure,
  describeUnsentCommand,
} from '@/helpers/descriptions/describe-command';
import { removeRecord, upsertRecord } from '@/helpers/record-lists';
import { unwrapResponse } from '@/services/http-client.service';
import {
  setRecord,
  TRANSIENT_QUERY_OPTIONS,
  updateQueries,
} from '@/services/query-cache.service';
import { setCommandRequest, useCommandsStore } from '@/stores/commands.store';

import type { CacheUpdates } from './cache-updates.types';
import { useIsRigReachable } from './rig';

const activeCommandsQuery = queryOptions({
  ...TRANSIENT_QUERY_OPTIONS,
  queryKey: ['commands', 'active'],
  queryFn: ({ signal }) => unwrapResponse(listActiveCommands({ signal })),
});

const createCommandQuery = (id: string | undefined) =>
  queryOptions({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['commands', 'detail', id],
    queryFn: id
      ? ({ signal }) => unwrapResponse(getCommand({ path: { id }, signal }))
      : skipToken,
  });

const isCommandActive = (command: Command | undefined) =>
  command?.state === 'pending' || command?.state === 'running';

const findCommand = (queryClient: QueryClient, id: string) =>
  queryClient.getQueryData(createCommandQuery(id).queryKey);

const storeCommand = (queryClient: QueryClient, command: Command) => {
  // An event can overtake the HTTP reply that names the command, so every command gets a cache entry.
  const { queryKey } = createCommandQuery(command.id);
  queryClient
    .getQueryCache()
    .build(queryClient, { ...TRANSIENT_QUERY_OPTIONS, queryKey });
  setRecord(queryClient, queryKey, command);
  updateQueries(queryClient, activeCommandsQuery.queryKey, (commands) =>
    isCommandActive(command)
      ? upsertRecord(commands, command)
      : removeRecord(commands, command.id),
  );
};

export const commandCacheUpdates: CacheUpdates = {
  changed: { command: storeCommand },
};

interface RequestOptions {
  headers: { 'idempotency-key': string };
}

/** Reads the store and the cache directly, because a second tap can precede the next render. */
const hasOpenRequest = (queryClient: QueryClient, controlKey: string) => {
  const request = useCommandsStore.getState()[controlKey];
  if (request?.state === 'accepted')
    return isCommandActive(findCommand(queryClient, request.commandId));
  return request?.state === 'sending';
};

const submitCommand = async (
  queryClient: QueryClient,
  type: CommandType,
  controlKey: string,
  sendRequest: (options: RequestOptions) => Promise<{ data: Command }>,
) => {
  setCommandRequest(controlKey, { state: 'sending' });
  try {
    const command = await unwrapResponse(
      sendRequest({ headers: { 'idempotency-key': randomUUID() } }),
    );
    if (!findCommand(queryClient, command.id))
      storeCommand(queryClient, command);
    setCommandRequest(controlKey, { state: 'accepted', commandId: command.id });
  } catch (error) {
    setCommandRequest(controlKey, {
      state: 'failed',
      failure: describeRequestFailure(type, error),
    });
  }
};

interface CommandOptions<Input> {
  type: CommandType;
  /** The device of connectDevice and disconnectDevice. */
  kind?: DeviceKind;
  /** Calls the SDK, passing `options` on. */
  request: (
    options: RequestOptions,
    input: Input,
  ) => Promise<{ data: Command }>;
  /** Called when the device confirms a command that this component sent. */
  onSuccess?: () => void;
}

export interface CommandControl<Input = void> {
  /** Sends the command once. Does nothing while it is running, and sets `failure` while it is disabled. */
  sendCommand: (input: Input) => void;
  /** True until the command is final, whichever phone sent it. */
  isRunning: boolean;
  /** True while the phone is offline or the rig is not reachable. */
  isDisabled: boolean;
  /** Stays until it is dismissed or the command is sent again. */
  failure: CommandFailure | null;
  dismissFailure: () => void;
}

/** The state of a control that sends a command to the rig. A command is never retried. */
export const useCommand = <Input = void>({
  type,
  kind,
  request,
  onSuccess,
}: CommandOptions<Input>): CommandControl<Input> => {
  const queryClient = useQueryClient();
  const isDisabled = !useIsRigReachable();
  const controlKey = [type, kind].join(' ');
  const latestRequest = useCommandsStore((requests) => requests[controlKey]);
  const { data: command } = useQuery(
    createCommandQuery(
      latestRequest?.state === 'accepted' ? latestRequest.commandId : undefined,
    ),
  );
  const { data: isActiveOnServer = false } = useQuery({
    ...activeCommandsQuery,
    select: (commands) =>
      commands.some(
        (active) => active.type === type && active.kind === (kind ?? null),
      ),
  });
  const isRunning =
    latestRequest?.state === 'sending' ||
    (!isDisabled && (isActiveOnServer || isCommandActive(command)));

  const isSenderRef = useRef(false);
  const reportSuccess = useEffectEvent(() => {
    if (isSenderRef.current) onSuccess?.();
    isSenderRef.current = false;
  });
  useEffect(() => {
    if (command?.state === 'succeeded') reportSuccess();
  }, [command]);

  const sendCommand = (input: Input) => {
    if (isRunning || hasOpenRequest(queryClient, controlKey)) return;
    // The connection can drop while a confirmation dialog is open.
    if (isDisabled) {
      setCommandRequest(controlKey, {
        state: 'failed',
        failure: describeUnsentCommand(type),
      });
      return;
    }
    isSenderRef.current = true;
    void submitCommand(queryClient, type, controlKey, (options) =>
      request(options, input),
    );
  };

  return {
    sendCommand,
    isRunning,
    isDisabled,
    failure:
      latestRequest?.state === 'failed'
        ? latestRequest.failure
        : describeCommandFailure(command),
    dismissFailure: () => setCommandRequest(controlKey, undefined),
  };
};
