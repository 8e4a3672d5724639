import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Cable from 'lucide-react-native/icons/cable';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/metrics';

const CENTER_TAB_SIZE = 70;
const BAR_HEIGHT = 60;
// Five labels must share one line, so they grow less than other text.
const MAX_LABEL_SCALE = 1.2;

export const TAB_BAR_HEIGHT = CENTER_TAB_SIZE + SPACING.md;

export const PROJECT_TABS = [
  { routeName: 'index', label: 'Hub', icon: LayoutGrid },
  { routeName: 'survey', label: 'Survey', icon: ClipboardList },
  { routeName: 'cables', label: 'Cables', icon: Cable, isCenter: true },
  { routeName: 'rack', label: 'Rack', icon: Server },
  { routeName: 'export', label: 'Export', icon: FileText },
];

export function ProjectTabBar({
  state,
  navigateToTab,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;

  return (
    <View
      role="navigation"
      aria-label="Project"
      style={[styles.anchor, { bottom: insets.bottom + SPACING.md }]}
    >
      <View role="tablist" style={styles.tabs}>
        <View style={styles.bar} />
        {PROJECT_TABS.map(({ routeName, label, icon, isCenter }) => {
          const route = state.routes.find(({ name }) => name === routeName);
          if (!route) return null;
          const isSelected = route === state.routes[state.index];
          const selectedColor = isCenter ? 'onAccent' : 'accent';
          const color = isSelected ? selectedColor : 'quiet';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigateToTab(route.key)}
              style={[
                styles.tab,
                isCenter ? styles.centerTab : styles.sideTab,
                isCenter && isSelected && styles.selectedCenterTab,
              ]}
            >
              <Icon icon={icon} size={22} color={color} />
              <Text variant="badge" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  anchor: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  tabs: { flexDirection: 'row', alignItems: 'center', width: '100%', maxWidth: 420 },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: BAR_HEIGHT,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 2px 12px ${colors.shadow}`,
  },
  tab: { alignItems: 'center', gap: SPACING.xxs },
  sideTab: { flex: 1, height: BAR_HEIGHT },
  centerTab: {
    width: CENTER_TAB_SIZE,
    height: CENTER_TAB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.well,
  },
  selectedCenterTab: { backgroundColor: colors.accent },
}));
