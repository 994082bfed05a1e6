import { colors } from '../theme/tokens';

export type ButtonVariant =
  'primary' | 'secondary' | 'raised' | 'outline' | 'light' | 'destructive' | 'plain';

interface ButtonColors {
  backgroundColor: string;
  borderColor: string;
  contentColor: string;
}

function createColors(
  backgroundColor: string,
  contentColor: string,
  borderColor = backgroundColor,
): ButtonColors {
  return { backgroundColor, borderColor, contentColor };
}

export const BUTTON_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: createColors(colors.accent, colors.onAccent),
  secondary: createColors(colors.secondaryButton, colors.text),
  raised: createColors(colors.raisedSurface, colors.text, colors.border),
  outline: createColors('transparent', colors.text, colors.secondaryButton),
  light: createColors(colors.text, colors.background),
  destructive: createColors(colors.red, colors.white),
  plain: createColors('transparent', colors.text),
};
