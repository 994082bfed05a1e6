import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Snackbar } from '../../ui/Snackbar';

import { useMessageStore, useStores } from './appContext';

/** Shows the Undo offer at the bottom of its parent, which a screen picks to cover no control. */
export function UndoSnackbar({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const text = useMessageStore((state) => state.undoOffer?.text);
  const { acceptUndo } = useStores().messageStore.getState();
  const isFocused = useIsFocused();
  if (!text || !isFocused) return null;
  return (
    <View style={[styles.host, style]}>
      <Snackbar text={text} action={{ label: 'Undo', onPress: acceptUndo }} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
