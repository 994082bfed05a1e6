/** The grammar of `docs/clock-protocol.md`. A command is a frame without its sequence number. */
import type { LedScore } from '../domain/match/ledScore';
import type { RunStatus } from '../domain/run/runState';
import type { PhaseKind } from '../domain/workout/phases';

export const PROTOCOL_VERSION = 1;
export const SEQUENCE_COUNT = 256;
export const HELLO_COMMAND = 'HELLO';

export interface ClockSettings {
  brightness: number;
  buzzer: boolean;
  warnSec: number;
  clock24h: boolean;
}

/** One set of a segment. */
export interface Block {
  prepSec: number;
  /** 0 on an open stopwatch. */
  workSec: number;
  restSec: number;
  rounds: number;
  interSetRestSec: number;
  isCountUp: boolean;
}

export interface TimerState {
  status: RunStatus;
  blockIndex: number;
  phase: PhaseKind | 'done';
  round: number;
  elapsedMs: number;
  /** 0 on an open stopwatch. */
  durationSec: number;
}

export type DisplayMode = 'TIME' | 'TIMER' | 'SCORE' | 'BOTH';

export interface Reply {
  sequence: number;
  isAck: boolean;
  /** Null except in the reply to HELLO. */
  identity: { protocolVersion: number; firmware: string } | null;
}

/** The timer state while no run is open. */
export const EMPTY_TIMER: TimerState = {
  status: 'idle',
  blockIndex: 0,
  phase: 'work',
  round: 1,
  elapsedMs: 0,
  durationSec: 0,
};

const TIMER_COMMANDS = { idle: 'RESET', running: 'START', paused: 'PAUSE', finished: 'PAUSE' };
const STATUS_CODES = { idle: 'I', running: 'R', paused: 'P', finished: 'F' };
const PHASE_CODES = { prep: 'P', work: 'W', rest: 'R', done: 'D' };

/** A later protocol version may append fields to the reply to HELLO. */
const REPLY_PATTERN = /^\$(\d{1,3}) (?:(ACK)(?: (\d+) (\S+).*)?|ERR (?:SYNTAX|RANGE))$/;

function joinFields(...fields: (string | number | boolean)[]): string {
  return fields.map((field) => (typeof field === 'boolean' ? Number(field) : field)).join(' ');
}

export function encodeSet(settings: ClockSettings, wallTimeMs: number): string {
  const { brightness, buzzer, warnSec, clock24h } = settings;
  const date = new Date(wallTimeMs);
  const secondsSinceMidnight = date.getHours() * 3600 + date.getMinutes() * 60 + date.getSeconds();
  return joinFields('SET', brightness, buzzer, warnSec, clock24h, secondsSinceMidnight);
}

export function encodeClear(blockCount: number): string {
  return joinFields('CLEAR', blockCount);
}

export function encodeBlock(blockIndex: number, block: Block): string {
  const { prepSec, workSec, restSec, rounds, interSetRestSec, isCountUp } = block;
  const fields = [prepSec, workSec, restSec, rounds, interSetRestSec, isCountUp];
  return joinFields('BLOCK', blockIndex, ...fields);
}

export function encodeTimer(timer: TimerState, isAddedTime = false): string {
  const { status, blockIndex, phase, round, elapsedMs, durationSec } = timer;
  const fields = [blockIndex, PHASE_CODES[phase], round, elapsedMs, durationSec];
  return joinFields(isAddedTime ? 'ADD' : TIMER_COMMANDS[status], STATUS_CODES[status], ...fields);
}

export function encodeScore(score: LedScore): string {
  const { left, right, leftPen, rightPen, leftAdvantageCount, rightAdvantageCount } = score;
  const fields = [left, right, leftPen, rightPen, leftAdvantageCount, rightAdvantageCount];
  return joinFields('SCORE', ...fields);
}

export function encodeShow(mode: DisplayMode): string {
  return joinFields('SHOW', mode);
}

export function encodeFrame(sequence: number, command: string): string {
  return `$${sequence} ${command}\n`;
}

/** Returns null when `text` is malformed. */
export function decodeReply(text: string): Reply | null {
  const [, sequence, ack, protocolVersion, firmware] = REPLY_PATTERN.exec(text) ?? [];
  if (sequence === undefined || Number(sequence) >= SEQUENCE_COUNT) return null;
  return {
    sequence: Number(sequence),
    isAck: ack !== undefined,
    identity: firmware ? { protocolVersion: Number(protocolVersion), firmware } : null,
  };
}
