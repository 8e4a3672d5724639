import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/app/ScreenStack';
import { usePhotoRecovery } from '@/hooks/photos/usePhotoRecovery';

export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactElement {
  usePhotoRecovery();
  return <ScreenStack />;
}
