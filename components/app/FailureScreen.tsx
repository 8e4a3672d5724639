import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState, IconDrawing } from '@/components/ui/EmptyState';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { createStylesHook } from '@/hooks/useTheme';

/** Needs neither the router nor the database, so it can report the failure of either. */
export function FailureScreen(props: Required<Omit<EmptyStateProps, 'drawing'>>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState drawing={<IconDrawing icon={Unplug} />} {...props} />
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
