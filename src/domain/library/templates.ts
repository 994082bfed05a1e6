import { createSegment, type Segment, type TimerMode } from '../workout/segment';

export interface WorkoutTemplate {
  id: string;
  name: string;
  description: string;
  segments: Segment[];
}

/** Time to find a partner or a station before the first round. */
const PREP_SEC = 15;

function createBlock(label: string, minuteCount: number): Segment {
  return createSegment({ id: label, mode: 'countdown', label, durationSec: minuteCount * 60 });
}

function createDrill(mode: TimerMode, label: string, values: Partial<Segment>): Segment {
  return createSegment({ id: label, mode, label, prepSec: PREP_SEC, ...values });
}

export const WORKOUT_TEMPLATES: readonly WorkoutTemplate[] = [
  {
    id: 'judo',
    name: 'Judo class',
    description: 'Uchikomi and technique, then randori on the ground and standing.',
    segments: [
      createBlock('Warm-up and ukemi', 10),
      createDrill('interval', 'Uchikomi', { rounds: 8, workSec: 60, restSec: 15 }),
      createBlock('Technique', 15),
      createDrill('randori', 'Ne-waza randori', { rounds: 3, workSec: 180, restSec: 30 }),
      createBlock('Water break', 2),
      createDrill('randori', 'Tachi-waza randori', { rounds: 5, workSec: 240, restSec: 60 }),
      createBlock('Cool-down', 5),
    ],
  },
  {
    id: 'bjj',
    name: 'BJJ class',
    description: 'Drill one position, spar from top and bottom, then roll.',
    segments: [
      createBlock('Warm-up', 8),
      createBlock('Technique', 15),
      createDrill('interval', 'Positional sparring', {
        rounds: 4,
        workSec: 120,
        restSec: 30,
        stationNames: ['Partner A on top', 'Partner B on top'],
      }),
      createDrill('randori', 'Rolling', { rounds: 4, workSec: 300, restSec: 60 }),
      createBlock('Stretch', 4),
    ],
  },
  {
    id: 'boxing',
    name: 'Boxing class',
    description: 'Three-minute rounds of rope, shadow, bag and pads.',
    segments: [
      createDrill('randori', 'Skipping', { rounds: 3, workSec: 180, restSec: 30 }),
      createDrill('randori', 'Shadow boxing', { rounds: 2, workSec: 180, restSec: 30 }),
      createBlock('Gloves on', 2),
      createDrill('randori', 'Heavy bag', { rounds: 4, workSec: 180, restSec: 60 }),
      createBlock('Pair up', 2),
      createDrill('randori', 'Pads', { rounds: 4, workSec: 180, restSec: 60 }),
      createDrill('interval', 'Core', {}),
      createBlock('Cool-down', 5),
    ],
  },
  {
    id: 'kids',
    name: "Kids' class",
    description: 'Short blocks, short bouts and a game at each end.',
    segments: [
      createBlock('Tag game', 5),
      createDrill('interval', 'Animal walks', {
        rounds: 8,
        workSec: 30,
        restSec: 15,
        stationNames: ['Bear crawl', 'Crab walk', 'Frog jumps', 'Shrimping'],
      }),
      createBlock('Breakfalls', 5),
      createBlock('Technique', 10),
      createBlock('Water break', 2),
      createDrill('randori', 'Bouts', { rounds: 5, workSec: 90, restSec: 30 }),
      createBlock('Team game', 6),
    ],
  },
  {
    id: 'circuit',
    name: 'Station circuit',
    description: 'Three laps of six stations, with time to rotate.',
    segments: [
      createBlock('Warm-up', 6),
      createDrill('interval', 'Circuit', {
        rounds: 6,
        workSec: 45,
        restSec: 15,
        setCount: 3,
        interSetRestSec: 90,
        stationNames: ['Kettlebell swings', 'Push-ups', 'Squats', 'Rows', 'Ball slams', 'Plank'],
      }),
      createBlock('Cool-down', 5),
    ],
  },
  {
    id: 'conditioning',
    name: 'Fight conditioning',
    description: 'Sprints, eight minutes on the minute and a Tabata finisher.',
    segments: [
      createBlock('Warm-up', 6),
      createDrill('interval', 'Sprints', { rounds: 5, workSec: 20, restSec: 60 }),
      createBlock('Recover', 2),
      createDrill('interval', 'Every minute', {
        rounds: 8,
        workSec: 60,
        restSec: 0,
        stationNames: ['10 sprawls', '15 jump squats'],
      }),
      createBlock('Water break', 2),
      createDrill('tabata', 'Burpees', {}),
      createBlock('Cool-down', 5),
    ],
  },
];

export function getTemplate(name: string): WorkoutTemplate {
  const template = WORKOUT_TEMPLATES.find((candidate) => candidate.name === name);
  if (!template) throw new RangeError(`name "${name}" is not in WORKOUT_TEMPLATES`);
  return template;
}
