import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export interface KeepAwake {
  setEnabled: (isEnabled: boolean) => void;
}

const KEEP_AWAKE_TAG = 'roundhouse';

export const keepAwake: KeepAwake = {
  setEnabled(isEnabled) {
    const applyChange = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
    // Android rejects while there is no activity, and then there is no screen to keep on.
    applyChange(KEEP_AWAKE_TAG).catch(() => undefined);
  },
};
