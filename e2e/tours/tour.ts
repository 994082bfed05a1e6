import type { Page } from '@playwright/test';

/** Called at each state worth seeing. `name` is unique within all tours. */
export type InspectState = (name: string) => Promise<void>;

/**
 * A path through the states of one area, starting in a 390 × 844 window. The screenshot script and
 * the layout checks follow the same tours.
 */
export type Tour = (page: Page, inspectState: InspectState) => Promise<void>;
