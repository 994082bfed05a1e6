import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '../theme/tokens';

import { Icon, type IconName } from './Icon';
import { useCloseOverlay } from './overlays';
import { PressableRow } from './Row';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Marks the current choice in a list of options. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  /** Each closes the sheet before its `onPress` runs. */
  items: readonly MenuItem[];
}

export function MenuSheet({ title, items }: MenuSheetProps): ReactElement {
  const close = useCloseOverlay();
  return (
    <Sheet title={title}>
      <View>
        {items.map(({ label, detail, icon, isDestructive, isSelected, disabled, onPress }) => {
          const color = isDestructive ? colors.redText : colors.text;
          return (
            <PressableRow
              key={label}
              title={label}
              detail={detail}
              titleColor={color}
              aria-selected={isSelected}
              disabled={disabled}
              leading={icon && <Icon name={icon} color={color} />}
              trailing={isSelected ? <Icon name="checkmark" color={colors.accent} /> : null}
              onPress={() => {
                close();
                onPress();
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
