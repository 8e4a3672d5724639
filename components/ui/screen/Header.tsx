import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigateBack } from '@/hooks/navigateBack';
import { createStylesHook } from '@/hooks/useTheme';
import { SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the Back button. Null leaves it out. */
  leading?: ReactNode;
  /** Icon buttons at the right. */
  actions?: ReactNode;
}

const BACK_BUTTON = <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />;

export function Header({
  title,
  subtitle,
  leading = BACK_BUTTON,
  actions,
}: HeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      {leading}
      <View style={[styles.titles, leading === null && styles.indented]}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="quiet" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.card,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET },
  indented: { paddingLeft: SPACING.md },
}));
