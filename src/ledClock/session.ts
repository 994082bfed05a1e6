import type { ClockLink } from '../services/clockLink/clockLink';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Scheduler } from '../services/scheduler';

import { callLink } from './callLink';
import { ACK_TIMEOUT_MS, createDelivery, type Delivery } from './delivery';
import {
  EMPTY_TIMER,
  encodeShow,
  encodeTimer,
  HELLO_COMMAND,
  PROTOCOL_VERSION,
} from './frameCodec';

/** Bounds a link whose `connect` never settles. It covers connection, discovery and HELLO. */
const OPEN_TIMEOUT_MS = 15_000;

/** `notAClock` is a device that accepted the connection but gave no valid reply to HELLO. */
export type ConnectionFailure = 'unreachable' | 'notAClock' | 'unknownVersion';

interface SessionListener {
  onOpen: (delivery: Delivery, firmware: string) => void;
  /** Reports a failed attempt or a dropped link, but not a call to `close`. */
  onEnd: (failure: ConnectionFailure) => void;
}

/** One connection attempt and, if it succeeds, the connection until it ends. */
export interface Session {
  /** Stops an open clock first, then ends the link and calls `onClosed`. */
  close: (onClosed: () => void) => void;
  /** Unsubscribes and cancels tasks, without a call to the link or the listener. */
  dispose: Unsubscribe;
}

export function openSession(
  { clockLink, scheduler }: { clockLink: ClockLink; scheduler: Scheduler },
  deviceId: string,
  listener: SessionListener,
): Session {
  const delivery = createDelivery(clockLink, scheduler);
  let { onEnd } = listener;
  let stage: 'opening' | 'open' | 'ended' = 'opening';
  let cancelTimeout = scheduler.scheduleAfter(OPEN_TIMEOUT_MS, endSession);

  const dispose = combineSubscriptions(
    clockLink.onState((state) => {
      if (state === 'disconnected') endSession();
    }),
    delivery.onEvent((event) => {
      if (event === 'outage' && stage === 'opening') endSession('notAClock');
    }),
    delivery.close,
    () => {
      stage = 'ended';
      cancelTimeout();
    },
  );

  function endSession(failure: ConnectionFailure = 'unreachable'): void {
    if (stage === 'ended') return;
    dispose();
    void callLink(() => clockLink.disconnect());
    onEnd(failure);
  }

  function sendHello(): void {
    if (stage === 'ended') return;
    delivery.send('hello', {
      createCommand: () => HELLO_COMMAND,
      onReply({ identity }) {
        if (!identity) return endSession('notAClock');
        if (identity.protocolVersion !== PROTOCOL_VERSION) return endSession('unknownVersion');
        stage = 'open';
        cancelTimeout();
        listener.onOpen(delivery, identity.firmware);
      },
    });
  }

  function close(onClosed: () => void): void {
    onEnd = onClosed;
    if (stage !== 'open') return endSession();
    let pendingCount = 2;
    const onReply = () => {
      pendingCount -= 1;
      if (pendingCount === 0) endSession();
    };
    delivery.cancelAll();
    cancelTimeout = scheduler.scheduleAfter(2 * ACK_TIMEOUT_MS, endSession);
    delivery.send('timer', { createCommand: () => encodeTimer(EMPTY_TIMER), onReply });
    delivery.send('show', { createCommand: () => encodeShow('TIME'), onReply });
  }

  void callLink(() => clockLink.connect(deviceId)).then((result) =>
    result === null ? endSession() : sendHello(),
  );
  return { close, dispose };
}
