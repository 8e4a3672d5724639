import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { toOptions } from '@/components/ui/option';
import { layoutStyles } from '@/components/ui/screen/layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/theme/metrics';

const VIEW_LABELS = { list: 'List', totals: 'Totals', bench: 'Bench' };
const VIEW_OPTIONS = toOptions(VIEW_LABELS);

export type CablesView = keyof typeof VIEW_LABELS;

interface ViewTabsProps {
  view: CablesView;
  onChange(view: CablesView): void;
}

export const ViewTabs = memo(function ViewTabs({ view, onChange }: ViewTabsProps) {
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
});

const styles = StyleSheet.create({
  tabs: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
});
