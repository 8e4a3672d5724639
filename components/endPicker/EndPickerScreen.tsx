import { once } from 'es-toolkit';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useEndPickerStore } from '@/hooks/cables/useEndPicker';
import { navigateBack } from '@/hooks/navigateBack';
import { useProject } from '@/hooks/useProject';
import { createStylesHook } from '@/hooks/useTheme';
import { EndPicker } from './EndPicker';

/** A modal route that only looks like a sheet, because wheels do not scroll in a real one on Android. */
export function EndPickerScreen(): ReactElement {
  const styles = useStyles();
  const project = useProject();
  const { returnPath = 'cables' } = useLocalSearchParams<{ returnPath?: string }>();
  const { request } = useEndPickerStore().getState();
  // A second tap on Done would otherwise close the screen underneath too.
  const [closePicker] = useState(() => once(navigateBack));

  if (!request) return <Redirect href={`/project/${project.id}/${returnPath}`} />;
  return (
    <View role="dialog" aria-modal aria-label={request.title} style={styles.scrim}>
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={closePicker}
        style={StyleSheet.absoluteFill}
      />
      <EndPicker request={request} onClose={closePicker} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
