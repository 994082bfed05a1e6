/** The full-screen views that effects depend on. Every other screen is `other`. */
export type FocusedView = 'run' | 'scoreboard' | 'timeOfDay' | 'other';
