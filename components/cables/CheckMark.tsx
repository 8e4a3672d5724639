import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS } from '@/theme/metrics';

interface CheckMarkProps {
  isChecked: boolean;
  color: 'accent' | 'good';
}

/** A decorative round tick box. The control around it carries the role and the state. */
export function CheckMark({ isChecked, color }: CheckMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked ? styles[color] : styles.unchecked]}>
      {isChecked ? <Icon icon={Check} size={16} color="page" /> : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
  },
  unchecked: { borderWidth: 1.5, borderColor: colors.quiet },
  accent: { backgroundColor: colors.accent },
  good: { backgroundColor: colors.good },
}));
