import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsSplitView } from '@/hooks/useIsSplitView';
import { createStylesHook } from '@/hooks/useTheme';
import { layoutStyles } from './layout';
import { IsDetailPaneContext } from './Screen';

/** Shows the `detail` screen beside the `list` screen in a wide window, and `list` alone otherwise. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactElement {
  const styles = useStyles();
  const isSplit = useIsSplitView() && Boolean(detail);
  return (
    <View style={styles.row}>
      <View style={isSplit ? styles.listPane : layoutStyles.fill}>{list}</View>
      {isSplit ? (
        <View style={layoutStyles.fill}>
          <IsDetailPaneContext value>{detail}</IsDetailPaneContext>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flex: 1, flexDirection: 'row' },
  listPane: { width: '48%', maxWidth: 420, borderRightWidth: 1, borderRightColor: colors.line },
}));
