import { Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/app/ScreenStack';
import { ProjectProvider } from '@/components/projects/ProjectProvider';
import { createEndPickerStore, EndPickerStoreContext } from '@/hooks/cables/useEndPicker';

export const unstable_settings = { anchor: '(tabs)' };

const END_PICKER_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export default function ProjectLayout(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const [endPickerStore] = useState(createEndPickerStore);
  return (
    <ProjectProvider projectId={projectId}>
      <EndPickerStoreContext value={endPickerStore}>
        <ScreenStack>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="end-picker" options={END_PICKER_OPTIONS} />
        </ScreenStack>
      </EndPickerStoreContext>
    </ProjectProvider>
  );
}
