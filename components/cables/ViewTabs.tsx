import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toOptions } from '@/components/ui/option';
import { CONTENT_GAP, layoutStyles } from '@/components/ui/screen/layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { createStylesHook } from '@/hooks/useTheme';
import { SPACING } from '@/theme/metrics';

const VIEW_LABELS = { list: 'List', totals: 'Totals', bench: 'Bench' };
const VIEW_OPTIONS = toOptions(VIEW_LABELS);

export type CablesView = keyof typeof VIEW_LABELS;

interface ViewTabsProps {
  view: CablesView;
  onChange(view: CablesView): void;
}

export function ViewTabs({ view, onChange }: ViewTabsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layoutStyles.column, styles.tabs]}>
      <SegmentedControl
        isTabs
        label="Cable views"
        options={VIEW_OPTIONS}
        value={view}
        onChange={onChange}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Covers the top padding of the view below, so that the gap stays when that view scrolls.
  tabs: {
    zIndex: 1,
    marginBottom: -SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: CONTENT_GAP,
    backgroundColor: colors.page,
  },
}));
