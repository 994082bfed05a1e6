/** The fake's own reading of `docs/clock-protocol.md`, so that it can disagree with the codec. */

const MAX_UINT32 = 4_294_967_295;

/** The inclusive range of a number, or the permitted words. */
type FieldRule = { min: number; max: number } | string[];

const upTo = (max: number): FieldRule => ({ min: 0, max });
const FLAG = upTo(1);
const SECONDS = upTo(5999);
const ROUND = { min: 1, max: 99 };
const UINT32 = upTo(MAX_UINT32);
const TIMER_RULES = [
  ['I', 'R', 'P', 'F'],
  UINT32,
  ['P', 'W', 'R', 'D'],
  ROUND,
  UINT32,
  upTo(65_535),
];

const COMMAND_RULES = new Map<string, FieldRule[]>([
  ['HELLO', []],
  ['SET', [{ min: 1, max: 10 }, FLAG, upTo(99), FLAG, upTo(86_399)]],
  ['CLEAR', [UINT32]],
  ['BLOCK', [UINT32, SECONDS, SECONDS, SECONDS, ROUND, SECONDS, FLAG]],
  ['START', TIMER_RULES],
  ['PAUSE', TIMER_RULES],
  ['RESET', TIMER_RULES],
  ['ADD', TIMER_RULES],
  ['SCORE', [upTo(999), upTo(999), upTo(99), upTo(99), upTo(99), upTo(99)]],
  ['SHOW', [['TIME', 'TIMER', 'SCORE', 'BOTH']]],
]);

export interface ParsedFrame {
  sequence: number;
  command: string;
  fields: string[];
  error: 'SYNTAX' | 'RANGE' | null;
}

function getFieldError(field: string, rule: FieldRule | undefined): ParsedFrame['error'] {
  if (!rule) return 'SYNTAX';
  if (Array.isArray(rule)) return rule.includes(field) ? null : 'SYNTAX';
  if (!/^\d+$/.test(field)) return 'SYNTAX';
  return Number(field) >= rule.min && Number(field) <= rule.max ? null : 'RANGE';
}

/** Returns null for a frame without a readable sequence number, which gets no reply. */
export function parseFrame(frame: string): ParsedFrame | null {
  const [, sequence, body] = /^\$(\d{1,3}) (.*)\n$/.exec(frame) ?? [];
  if (body === undefined || Number(sequence) > 255 || frame.length > 64) return null;
  const [command = '', ...fields] = body.split(' ');
  const rules = COMMAND_RULES.get(command);
  const errors =
    rules?.length === fields.length
      ? fields.map((field, index) => getFieldError(field, rules[index]))
      : ['SYNTAX' as const];
  return { sequence: Number(sequence), command, fields, error: errors.find(Boolean) ?? null };
}
