import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../ui/Button';
import { commonStyles } from '../../ui/commonStyles';
import { ScreenFooter } from '../../ui/Screen';
import { useShowWorkouts } from '../library/useShowWorkouts';
import { useRunLauncher } from '../run/useRunLauncher';
import { TotalSummary } from '../timeline/TotalSummary';

import type { DraftStore } from './draftStore';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

interface DraftFooterProps {
  draftStore: DraftStore;
  onSaveRefused: () => void;
}

/** The live total, Save and Run. The total gives its height to the name while it is typed. */
export function DraftFooter({ draftStore, onSaveRefused }: DraftFooterProps): ReactElement {
  const navigation = useNavigation();
  const showWorkouts = useShowWorkouts();
  const launchRun = useRunLauncher();
  const isKeyboardVisible = useIsKeyboardVisible();
  const segments = useStore(draftStore, (state) => state.segments);

  function saveDraft(onSaved: () => void): void {
    // The second tap of a double tap arrives while the screen is already leaving.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    if (draftStore.getState().save()) onSaved();
    else onSaveRefused();
  }

  function runDraft(): void {
    const { id, name } = draftStore.getState();
    launchRun({ workoutId: id, name: name.trim(), segments }, { startsAtOnce: true });
  }

  return (
    <ScreenFooter>
      {!isKeyboardVisible && <TotalSummary isInFooter segments={segments} />}
      <View style={commonStyles.buttonRow}>
        <Button
          label="Save"
          variant="secondary"
          onPress={() => saveDraft(showWorkouts)}
          style={commonStyles.fill}
        />
        <Button
          label="Run"
          icon="play"
          onPress={() => saveDraft(runDraft)}
          style={commonStyles.fill}
        />
      </View>
    </ScreenFooter>
  );
}
