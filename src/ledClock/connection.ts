import type { ClockLink } from '../services/clockLink/clockLink';
import type { Unsubscribe } from '../services/emitter';
import type { Scheduler } from '../services/scheduler';
import type { TimeSource } from '../services/timeSource';

import type { Delivery } from './delivery';
import { openSession, type ConnectionFailure, type Session } from './session';

const RECONNECT_INTERVAL_MS = 5000;
const RECONNECT_WINDOW_MS = 60_000;

export interface ClockIdentity {
  id: string;
  name: string;
}

export type ConnectionState =
  | { status: 'disconnected'; clock: null; failure: null }
  | { status: 'disconnected'; clock: ClockIdentity; failure: ConnectionFailure }
  | { status: 'connecting' | 'reconnecting'; clock: ClockIdentity }
  | { status: 'connected'; clock: ClockIdentity; firmware: string; delivery: Delivery };

export const DISCONNECTED: ConnectionState = { status: 'disconnected', clock: null, failure: null };

export interface ConnectionServices {
  clockLink: ClockLink;
  scheduler: Scheduler;
  timeSource: TimeSource;
}

interface Connection {
  /** Makes one attempt, after it has released any other clock. */
  connect: (clock: ClockIdentity) => void;
  disconnect: () => void;
  /** Unsubscribes and cancels tasks, without a call to the link. */
  dispose: Unsubscribe;
}

export function createConnection(
  services: ConnectionServices,
  onChange: (state: ConnectionState) => void,
): Connection {
  const { scheduler, timeSource } = services;
  let state: ConnectionState = DISCONNECTED;
  /** The link carries one session at a time, so a closing session delays the next attempt. */
  let session: Session | null = null;
  let isClosing = false;
  let cancelReconnect: Unsubscribe | undefined;

  function setState(nextState: ConnectionState): void {
    if (nextState.status !== 'reconnecting') cancelReconnect?.();
    state = nextState;
    onChange(state);
  }

  function startAttempt(): void {
    if (session || state.status === 'disconnected') return;
    const { clock } = state;
    session = openSession(services, clock.id, {
      onOpen: (delivery, firmware) => setState({ status: 'connected', clock, firmware, delivery }),
      onEnd(failure) {
        session = null;
        if (state.status === 'connected') {
          setState({ status: 'reconnecting', clock });
          reconnectUntil(clock, timeSource.getNowMs() + RECONNECT_WINDOW_MS);
        } else if (state.status === 'connecting' || failure === 'unknownVersion') {
          setState({ status: 'disconnected', clock, failure });
        }
      },
    });
  }

  function reconnectUntil(clock: ClockIdentity, deadlineMs: number): void {
    const remainingMs = deadlineMs - timeSource.getNowMs();
    if (remainingMs <= 0) {
      return closeSession({ status: 'disconnected', clock, failure: 'unreachable' });
    }
    // Counting from `deadlineMs` keeps late callbacks from adding up.
    const delayMs = remainingMs % RECONNECT_INTERVAL_MS || RECONNECT_INTERVAL_MS;
    cancelReconnect = scheduler.scheduleAfter(delayMs, () => reconnectUntil(clock, deadlineMs));
    startAttempt();
  }

  /** Publishes `nextState` first, so that the mirror has stopped before the closing frames. */
  function closeSession(nextState: ConnectionState): void {
    setState(nextState);
    if (!session) return startAttempt();
    if (isClosing) return;
    isClosing = true;
    session.close(() => {
      session = null;
      isClosing = false;
      startAttempt();
    });
  }

  return {
    connect(clock) {
      const isCurrentClock = state.status !== 'disconnected' && state.clock.id === clock.id;
      if (isCurrentClock) startAttempt();
      else closeSession({ status: 'connecting', clock });
    },
    disconnect: () => closeSession(DISCONNECTED),
    dispose() {
      cancelReconnect?.();
      session?.dispose();
      session = null;
      isClosing = false;
      state = DISCONNECTED;
    },
  };
}
