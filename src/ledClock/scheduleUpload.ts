import type { RunState } from '../domain/run/runState';

import {
  createBlockLayout,
  getCurrentBlockIndex,
  getUpcomingBlock,
  type BlockLayout,
} from './blocks';
import type { Delivery } from './delivery';
import { encodeBlock, encodeClear } from './frameCodec';

const SLOT_COUNT = 32;

/** Keeps the current block and the next 31 in the clock's slots. */
interface ScheduleUpload {
  getLayout: () => BlockLayout;
  /** Sends CLEAR and the current block. */
  restart: () => void;
  /** Sends the current block at once if its slot lacks it. A new plan restarts the upload. */
  sendCurrentBlock: () => void;
  /** Sends the first missing block, unless CLEAR or another block awaits its reply. */
  sendNextBlock: () => void;
}

/** `onDueBlockStored` reports the reply to a block that the run has already reached. */
export function createScheduleUpload(
  delivery: Delivery,
  getRun: () => RunState | null,
  onDueBlockStored: () => void,
): ScheduleUpload {
  /** The index of the block that was last sent to each slot since the last write of CLEAR. */
  const slotBlockIndexes = new Map<number, number>();
  /** A slot whose frame timed out stays here, which suspends the upload until `restart`. */
  const pendingSlots = new Set<number>();
  let layout = createBlockLayout(null);
  let isCleared = false;

  function isBlockMissing(blockIndex: number): boolean {
    return slotBlockIndexes.get(blockIndex % SLOT_COUNT) !== blockIndex;
  }

  function sendBlock(run: RunState, blockOffset: number): void {
    const blockIndex = getCurrentBlockIndex(layout, run) + blockOffset;
    const command = encodeBlock(blockIndex, getUpcomingBlock(run, blockOffset));
    const slot = blockIndex % SLOT_COUNT;
    slotBlockIndexes.set(slot, blockIndex);
    pendingSlots.add(slot);
    delivery.cancel(slot);
    delivery.send(slot, {
      createCommand: () => command,
      onReply() {
        pendingSlots.delete(slot);
        const currentRun = getRun();
        if (currentRun && blockIndex <= getCurrentBlockIndex(layout, currentRun)) {
          onDueBlockStored();
        }
        sendNextBlock();
      },
    });
  }

  function sendCurrentBlock(): void {
    const run = getRun();
    if ((run?.plan ?? null) !== layout.plan) return restart();
    if (run && isBlockMissing(getCurrentBlockIndex(layout, run))) sendBlock(run, 0);
  }

  function sendNextBlock(): void {
    const run = getRun();
    if (!run || !isCleared || pendingSlots.size > 0) return;
    const currentIndex = getCurrentBlockIndex(layout, run);
    const endIndex = Math.min(currentIndex + SLOT_COUNT, layout.blockCount);
    for (let blockIndex = currentIndex; blockIndex < endIndex; blockIndex += 1) {
      if (isBlockMissing(blockIndex)) return sendBlock(run, blockIndex - currentIndex);
    }
  }

  /** Follows every write of CLEAR, because a retry erases the blocks sent since the first write. */
  function resetSlots(): void {
    pendingSlots.forEach((slot) => delivery.cancel(slot));
    pendingSlots.clear();
    slotBlockIndexes.clear();
    sendCurrentBlock();
  }

  function restart(): void {
    const plan = getRun()?.plan ?? null;
    if (plan !== layout.plan) layout = createBlockLayout(plan);
    isCleared = false;
    delivery.cancel('clear');
    delivery.send('clear', {
      createCommand: () => encodeClear(layout.blockCount),
      onRetry: resetSlots,
      onReply() {
        isCleared = true;
        sendNextBlock();
      },
    });
    resetSlots();
  }

  return { getLayout: () => layout, restart, sendCurrentBlock, sendNextBlock };
}
