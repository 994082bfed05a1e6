import type { SystemTime } from '../../src/services/systemTime';

import { createFakeTimer, type TimerReading } from './fakeTimer';
import { parseFrame, type ParsedFrame } from './frameParser';

const FIRMWARE = '1.0.0';
const SEC_PER_DAY = 86_400;

export interface FakeDisplay {
  /** `TIME`, `TIMER`, `SCORE` or `BOTH`. */
  mode: string;
  /** The large digits: the time of day, the timer, or nothing beside the scores alone. */
  text: string;
  timer: TimerReading;
  /** The fields of the last SCORE, in order. */
  score: number[];
  brightness: number;
  buzzer: boolean;
  warnSec: number;
  storedBlockIndexes: number[];
}

/** The firmware of an LED clock from power-on. It knows only what frames have told it. */
interface FakeClock {
  /** Applies `frame` and returns the reply, or null when the frame gets none. */
  receive: (frame: string, protocolVersion: number) => string | null;
  getDisplay: () => FakeDisplay;
}

function formatDigits(major: number, minor: number): string {
  return `${major}:${String(minor).padStart(2, '0')}`;
}

export function createFakeClock(time: SystemTime): FakeClock {
  const timer = createFakeTimer(time.getMonotonicMs);
  let mode = 'TIME';
  let score = [0, 0, 0, 0, 0, 0];
  let settings = { brightness: 5, buzzer: true, warnSec: 0 };
  let clock24h = true;
  let midnightAtMs = time.getMonotonicMs();

  function applyFrame({ command, fields }: ParsedFrame): void {
    const getNumber = (index: number) => Number(fields[index]);
    switch (command) {
      case 'HELLO':
        return;
      case 'SET':
        settings = { brightness: getNumber(0), buzzer: fields[1] === '1', warnSec: getNumber(2) };
        clock24h = fields[3] === '1';
        midnightAtMs = time.getMonotonicMs() - getNumber(4) * 1000;
        return;
      case 'CLEAR':
        return timer.clear(getNumber(0));
      case 'BLOCK':
        return timer.storeBlock({
          blockIndex: getNumber(0),
          prepSec: getNumber(1),
          workSec: getNumber(2),
          restSec: getNumber(3),
          rounds: getNumber(4),
          interSetRestSec: getNumber(5),
          isCountUp: fields[6] === '1',
        });
      case 'SCORE':
        score = fields.map(Number);
        return;
      case 'SHOW':
        mode = String(fields[0]);
        return;
      default:
        return timer.replaceState({
          status: String(fields[0]),
          blockIndex: getNumber(1),
          phase: String(fields[2]),
          round: getNumber(3),
          elapsedMs: getNumber(4),
          durationSec: getNumber(5),
        });
    }
  }

  function getText({ displaySec }: TimerReading): string {
    if (mode === 'SCORE') return '';
    if (mode !== 'TIME') return formatDigits(Math.floor(displaySec / 60), displaySec % 60);
    const daySec = ((time.getMonotonicMs() - midnightAtMs) / 1000) % SEC_PER_DAY;
    const hours = Math.floor(daySec / 3600);
    const minutes = Math.floor(daySec / 60) % 60;
    return clock24h
      ? formatDigits(hours, minutes).padStart(5, '0')
      : formatDigits(hours % 12 || 12, minutes);
  }

  return {
    receive(frame, protocolVersion) {
      const parsed = parseFrame(frame);
      if (!parsed) return null;
      if (parsed.error) return `$${parsed.sequence} ERR ${parsed.error}`;
      applyFrame(parsed);
      const identity = parsed.command === 'HELLO' ? ` ${protocolVersion} ${FIRMWARE}` : '';
      return `$${parsed.sequence} ACK${identity}`;
    },
    getDisplay() {
      const reading = timer.getReading();
      const storedBlockIndexes = timer.listStoredBlockIndexes();
      return {
        mode,
        text: getText(reading),
        timer: reading,
        score,
        ...settings,
        storedBlockIndexes,
      };
    },
  };
}
