/** The fake's own counting. It shares no code with the run engine. */

const SLOT_COUNT = 32;

interface Block {
  blockIndex: number;
  prepSec: number;
  workSec: number;
  restSec: number;
  rounds: number;
  interSetRestSec: number;
  isCountUp: boolean;
}

export interface TimerReading {
  /** `I`, `R`, `P` or `F`. */
  status: string;
  /** `P`, `W`, `R` or `D`. */
  phase: string;
  blockIndex: number;
  round: number;
  /** The time on the digits, before rounding. */
  displayMs: number;
  displaySec: number;
}

interface TimerFields extends Omit<TimerReading, 'displayMs' | 'displaySec'> {
  elapsedMs: number;
  durationSec: number;
}

export interface FakeTimer {
  clear: (blockCount: number) => void;
  storeBlock: (block: Block) => void;
  replaceState: (fields: TimerFields) => void;
  getReading: () => TimerReading;
  listStoredBlockIndexes: () => number[];
}

export function createFakeTimer(getNowMs: () => number): FakeTimer {
  const slots = new Map<number, Block>();
  /** A copy of the block in progress, whose slot the phone may already have reused. */
  let currentBlock: Block | undefined;
  let blockCount = 0;
  let countedAtMs = getNowMs();
  let timer: TimerFields = {
    status: 'I',
    phase: 'W',
    blockIndex: 0,
    round: 1,
    elapsedMs: 0,
    durationSec: 0,
  };

  function findBlock(blockIndex: number): Block | undefined {
    const block = slots.get(blockIndex % SLOT_COUNT);
    return block?.blockIndex === blockIndex ? block : undefined;
  }

  /** Returns the fields that change at the end of the phase, or null if a block is missing. */
  function getNextPhase(): Partial<TimerFields> | null {
    if (!currentBlock) return null;
    const { phase, round, blockIndex } = timer;
    const { workSec, restSec, rounds, interSetRestSec } = currentBlock;
    if (phase === 'P') return { phase: 'W', durationSec: workSec };
    const followingRestSec = round < rounds ? restSec : interSetRestSec;
    if (phase === 'W' && followingRestSec > 0) return { phase: 'R', durationSec: followingRestSec };
    if (round < rounds) return { phase: 'W', round: round + 1, durationSec: workSec };
    if (blockIndex + 1 >= blockCount) return { status: 'F', phase: 'D' };
    const block = findBlock(blockIndex + 1);
    if (!block) return null;
    return {
      blockIndex: block.blockIndex,
      round: 1,
      phase: block.prepSec > 0 ? 'P' : 'W',
      durationSec: block.prepSec || block.workSec,
    };
  }

  function countToNow(): void {
    const nowMs = getNowMs();
    if (timer.status === 'R') timer.elapsedMs += nowMs - countedAtMs;
    countedAtMs = nowMs;
    while (timer.status === 'R' && timer.durationSec > 0) {
      const durationMs = timer.durationSec * 1000;
      if (timer.elapsedMs < durationMs) return;
      const next = getNextPhase();
      if (!next || next.status === 'F') {
        timer = { ...timer, ...next, elapsedMs: durationMs };
        return;
      }
      timer = { ...timer, ...next, elapsedMs: timer.elapsedMs - durationMs };
      if (next.blockIndex !== undefined) currentBlock = findBlock(next.blockIndex);
    }
  }

  return {
    clear(nextBlockCount) {
      countToNow();
      slots.clear();
      currentBlock = undefined;
      blockCount = nextBlockCount;
    },
    storeBlock(block) {
      countToNow();
      slots.set(block.blockIndex % SLOT_COUNT, block);
      if (block.blockIndex === timer.blockIndex) currentBlock = block;
    },
    replaceState(fields) {
      countedAtMs = getNowMs();
      timer = { ...fields };
      currentBlock = findBlock(fields.blockIndex);
    },
    getReading() {
      countToNow();
      const { elapsedMs, durationSec, ...position } = timer;
      const isOpen = durationSec === 0;
      if (isOpen || (currentBlock?.isCountUp && timer.phase !== 'P')) {
        return { ...position, displayMs: elapsedMs, displaySec: Math.floor(elapsedMs / 1000) };
      }
      const displayMs = timer.phase === 'D' ? 0 : durationSec * 1000 - elapsedMs;
      return { ...position, displayMs, displaySec: Math.ceil(displayMs / 1000) };
    },
    listStoredBlockIndexes: () =>
      [...slots.values()].map((block) => block.blockIndex).sort((first, second) => first - second),
  };
}
