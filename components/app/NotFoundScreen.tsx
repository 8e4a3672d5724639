import type { ReactElement } from 'react';
import { navigateBack } from '@/hooks/navigateBack';
import { FailureScreen } from './FailureScreen';

export function NotFoundScreen(): ReactElement {
  return (
    <FailureScreen
      title="Nothing here"
      message="What you tried to open has been deleted, or was never on this phone."
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}
