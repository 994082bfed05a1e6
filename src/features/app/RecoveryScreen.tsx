import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FullScreen } from '../../ui/Screen';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FullScreen>
      <EmptyState
        icon="bandage"
        title="Something went wrong"
        message="Your saved workouts are safe. Try again, and if this keeps happening, close Roundhouse and open it again."
      >
        <Button label="Try again" icon="refresh" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </FullScreen>
  );
}
