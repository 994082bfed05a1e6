import { useRef, type ReactElement } from 'react';
import { KeyboardAvoidingView, type FlatList } from 'react-native';
import { useStore } from 'zustand';

import type { Segment } from '../domain/workout/segment';
import { DraftFooter } from '../features/builder/DraftFooter';
import { DraftList } from '../features/builder/DraftList';
import { useDraft } from '../features/builder/useDraft';
import type { StackScreenProps } from '../navigation/routes';
import { commonStyles } from '../ui/commonStyles';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function BuilderScreen({ route, navigation }: StackScreenProps<'Builder'>): ReactElement {
  const draftStore = useDraft(route.params);
  const isNew = useStore(draftStore, (state) => state.savedDraft === null);
  const listRef = useRef<FlatList<Segment>>(null);

  return (
    <Screen>
      <ScreenHeader
        title={isNew ? 'New workout' : 'Edit workout'}
        onBack={() => navigation.goBack()}
      />
      {/* Android needs the padding too: an edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={commonStyles.fill}>
        <DraftList
          draftStore={draftStore}
          listRef={listRef}
          opensAtEnd={!isNew && route.params.addedSegment !== undefined}
        />
        <DraftFooter
          draftStore={draftStore}
          onSaveRefused={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}
