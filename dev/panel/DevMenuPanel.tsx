import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '../../src/ui/Button';
import { FullScreen } from '../../src/ui/Screen';

import { DevPanel, type DevPanelProps } from './DevPanel';

/** Adds "Dev panel" to the developer menu of a development build, and shows the panel as a modal. */
export function DevMenuPanel(panelProps: DevPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  useEffect(() => {
    void registerDevMenuItems([
      { name: 'Dev panel', shouldCollapse: true, callback: () => setIsOpen(true) },
    ]);
  }, []);

  return (
    <Modal
      visible={isOpen}
      animationType="slide"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={closePanel}
    >
      <SafeAreaProvider>
        <FullScreen>
          <DevPanel {...panelProps} />
          <Button label="Close panel" variant="secondary" onPress={closePanel} />
        </FullScreen>
      </SafeAreaProvider>
    </Modal>
  );
}
