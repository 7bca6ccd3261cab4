import { create } from 'zustand';

import type { CommandFailure } from '@/helpers/descriptions/describe-command';

type CommandRequest =
  | { state: 'sending' }
  | { state: 'accepted'; commandId: string }
  | { state: 'failed'; failure: CommandFailure | null };

/** This phone's latest request per control. It outlives the screen, so that a late refusal is still displayed. */
export const useCommandsStore = create<
  Record<string, CommandRequest | undefined>
>(() => ({}));

export const setCommandRequest = (
  controlKey: string,
  request: CommandRequest | undefined,
) => useCommandsStore.setState({ [controlKey]: request });

export const clearCommandRequests = () => useCommandsStore.setState({}, true);
