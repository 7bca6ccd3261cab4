import type { WebSocket } from 'ws';

import {
  IDLE_POLAR_ALIGNMENT,
  type PolarAlignment,
} from '../../rig-protocol/polar-alignment.schemas.ts';
import type { Runtime } from '../connector.types.ts';
import type { NinaClient } from '../nina/nina-client.ts';
import {
  ALIGNMENT_TOLERANCE_ARCMIN,
  alignmentUpdateSchema,
  applyAlignmentUpdate,
} from '../nina/polar-alignment-state.ts';
import type { StatePublisher } from '../server/state-publisher.ts';

const START_MESSAGE = JSON.stringify({
  Action: 'start-alignment',
  AlignmentTolerance: ALIGNMENT_TOLERANCE_ARCMIN,
});
const STOP_MESSAGE = JSON.stringify({ Action: 'stop-alignment' });

/** Drives the Three Point Polar Alignment plugin, which reports neither its end nor a failure. */
export class PolarAligner {
  alignment = IDLE_POLAR_ALIGNMENT;
  private socket: WebSocket | null = null;
  private idleTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly runtime: Runtime,
    private readonly nina: NinaClient,
    private readonly publisher: StatePublisher,
  ) {
    this.publishAlignment(IDLE_POLAR_ALIGNMENT);
  }

  isAligning(): boolean {
    return this.socket !== null;
  }

  async startAlignment(
    latitudeDeg: number,
    signal: AbortSignal,
  ): Promise<void> {
    const { socket } = await this.nina.openSocket('tppa', (response) =>
      this.handleResponse(response, latitudeDeg),
    );
    if (signal.aborted) {
      socket.close();
      return;
    }
    this.socket = socket;
    socket.on('close', () => {
      if (this.socket === socket)
        this.failAlignment('The connection to N.I.N.A. was lost.');
    });
    this.idleTimer = setTimeout(() => {
      socket.send(STOP_MESSAGE);
      this.failAlignment(
        'Polar alignment stopped responding. Check that the camera sees stars and that plate solving works.',
      );
    }, this.runtime.timings.polarAlignmentIdleTimeoutMs);
    this.publishAlignment({ ...IDLE_POLAR_ALIGNMENT, state: 'measuring' });
    socket.send(START_MESSAGE);
  }

  /** Also stops an alignment that an earlier connector process started. */
  async stopAlignment(): Promise<void> {
    this.socket ??= (
      await this.nina.openSocket('tppa', () => undefined)
    ).socket;
    this.socket.send(STOP_MESSAGE);
    const hasResult = this.alignment.correction !== null;
    this.endAlignment(
      hasResult
        ? { ...this.alignment, state: 'finished', message: null }
        : IDLE_POLAR_ALIGNMENT,
    );
  }

  private handleResponse(response: unknown, latitudeDeg: number): void {
    const update = alignmentUpdateSchema.safeParse(response).data;
    if (!update || !this.isAligning()) return;
    this.idleTimer?.refresh();
    const alignment = applyAlignmentUpdate(this.alignment, update, latitudeDeg);
    if (alignment.state === 'finished') this.endAlignment(alignment);
    else this.publishAlignment(alignment);
  }

  private failAlignment(message: string): void {
    this.endAlignment({ ...this.alignment, state: 'failed', message });
  }

  private endAlignment(alignment: PolarAlignment): void {
    clearTimeout(this.idleTimer);
    this.socket?.close();
    this.socket = null;
    this.publishAlignment(alignment);
  }

  private publishAlignment(alignment: PolarAlignment): void {
    this.alignment = alignment;
    this.publisher.publishMessage({
      type: 'polarAlignment',
      polarAlignment: alignment,
    });
  }
}
