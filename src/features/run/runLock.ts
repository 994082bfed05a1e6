/** The lock against stray touches. Only the Run screen knows of it. */
export interface RunLockProps {
  isLocked: boolean;
  onLockChange: (isLocked: boolean) => void;
}
