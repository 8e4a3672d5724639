import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/app/ScreenStack';

export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactElement {
  return <ScreenStack />;
}
