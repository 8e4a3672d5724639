import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export interface SearchBarProps {
  query: string;
  placeholder: string;
  onChangeQuery(query: string): void;
  /** A control at the right end, such as a filter button. */
  trailing?: ReactNode;
}

export function SearchBar({
  query,
  placeholder,
  onChangeQuery,
  trailing,
}: SearchBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.bar}>
      <Icon icon={Search} size={18} color="quiet" />
      <TextInput
        role="searchbox"
        aria-label="Search"
        value={query}
        onChangeText={onChangeQuery}
        placeholder={placeholder}
        placeholderTextColor={colors.quiet}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query ? (
        <IconButton
          icon={X}
          label="Clear search"
          size={18}
          color="quiet"
          onPress={() => onChangeQuery('')}
        />
      ) : null}
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.sm,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
