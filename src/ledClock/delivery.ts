import type { ClockLink } from '../services/clockLink/clockLink';
import { createEmitter, type Unsubscribe } from '../services/emitter';
import type { Scheduler } from '../services/scheduler';

import { callLink } from './callLink';
import { decodeReply, encodeFrame, SEQUENCE_COUNT, type Reply } from './frameCodec';

export const ACK_TIMEOUT_MS = 2000;

/** A frame replaces the unacknowledged one of the same kind. A number is the slot of a BLOCK. */
type FrameKind = 'hello' | 'set' | 'clear' | 'timer' | 'score' | 'show' | number;

interface OutgoingFrame {
  /** Called for every write, so a retry carries current values. */
  createCommand: () => string;
  /** Called after the retry is queued. */
  onRetry?: () => void;
  /** Called for an ACK or an ERR. */
  onReply?: (reply: Reply) => void;
}

interface PendingFrame {
  frame: OutgoingFrame;
  sequence: number;
  replacedSequences: number[];
  isRetried: boolean;
  cancelTimeout?: Unsubscribe;
}

/** `outage` is an unanswered retry, `recovery` the first ACK after it, and `rejection` an ERR. */
type DeliveryEvent = 'outage' | 'recovery' | 'rejection';

/** Acknowledgement and retry for the frames of one connection. */
export interface Delivery {
  send: (kind: FrameKind, frame: OutgoingFrame) => void;
  cancel: (kind: FrameKind) => void;
  cancelAll: () => void;
  onEvent: (listener: (event: DeliveryEvent) => void) => Unsubscribe;
  close: () => void;
}

export function createDelivery(clockLink: ClockLink, scheduler: Scheduler): Delivery {
  const pendingFrames = new Map<FrameKind, PendingFrame>();
  const events = createEmitter<DeliveryEvent>();
  let lastSequence = 0;
  let isInOutage = false;

  function cancel(kind: FrameKind): void {
    pendingFrames.get(kind)?.cancelTimeout?.();
    pendingFrames.delete(kind);
  }

  function cancelAll(): void {
    [...pendingFrames.keys()].forEach(cancel);
  }

  /** A failed write needs no handling of its own, because its ACK times out. */
  function writeFrame(kind: FrameKind, { frame, sequence }: PendingFrame): void {
    const createFrame = () =>
      pendingFrames.get(kind)?.sequence === sequence
        ? encodeFrame(sequence, frame.createCommand())
        : null;
    void callLink(() => clockLink.send(createFrame));
  }

  function restartTimeout(kind: FrameKind, pending: PendingFrame): void {
    pending.cancelTimeout?.();
    pending.cancelTimeout = scheduler.scheduleAfter(ACK_TIMEOUT_MS, () => {
      if (!pending.isRetried) return retryFrame(kind, pending);
      pendingFrames.delete(kind);
      if (isInOutage) return;
      isInOutage = true;
      events.emit('outage');
    });
  }

  function retryFrame(kind: FrameKind, pending: PendingFrame): void {
    pending.isRetried = true;
    restartTimeout(kind, pending);
    writeFrame(kind, pending);
    pending.frame.onRetry?.();
  }

  function send(kind: FrameKind, frame: OutgoingFrame): void {
    lastSequence = (lastSequence + 1) % SEQUENCE_COUNT;
    let pending = pendingFrames.get(kind);
    if (pending) {
      pending.replacedSequences.push(pending.sequence);
      pending.sequence = lastSequence;
      pending.frame = frame;
    } else {
      pending = { frame, sequence: lastSequence, replacedSequences: [], isRetried: false };
      pendingFrames.set(kind, pending);
      restartTimeout(kind, pending);
    }
    writeFrame(kind, pending);
  }

  function handleReply(text: string): void {
    const reply = decodeReply(text);
    if (!reply) return;
    if (reply.isAck && isInOutage) {
      isInOutage = false;
      events.emit('recovery');
    }
    for (const [kind, pending] of pendingFrames) {
      if (pending.sequence === reply.sequence) {
        cancel(kind);
        if (!reply.isAck) events.emit('rejection');
        return pending.frame.onReply?.(reply);
      }
      // The clock answers, so taps that are faster than its replies are not an outage.
      const replacedIndex = pending.replacedSequences.indexOf(reply.sequence);
      if (replacedIndex >= 0) {
        pending.replacedSequences.splice(0, replacedIndex + 1);
        pending.isRetried = false;
        return restartTimeout(kind, pending);
      }
    }
  }

  const unsubscribeFromReplies = clockLink.onAck(handleReply);

  return {
    send,
    cancel,
    cancelAll,
    onEvent: events.subscribe,
    close() {
      unsubscribeFromReplies();
      cancelAll();
    },
  };
}
