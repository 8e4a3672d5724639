import Check from 'lucide-react-native/icons/check';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { useColors } from '@/hooks/useTheme';
import { RETURN_STATUSES } from '@/lib/notes/returns';
import type { ReturnStatus } from '@/lib/notes/returns';
import { RADIUS } from '@/theme/metrics';

const STATUS_ICONS = { pending: Package, shipped: Truck, credited: Check };

/** The steps of a return, filled up to `status`. Hidden from screen readers: show the status as text too. */
export function ReturnProgress({ status }: { status: ReturnStatus }): ReactElement {
  const colors = useColors();
  const reachedColor = status === 'credited' ? colors.good : colors.accent;
  return (
    <HStack aria-hidden gap="none" style={styles.track}>
      {RETURN_STATUSES.map((step, index) => {
        const isReached = index <= RETURN_STATUSES.indexOf(status);
        const fill = { backgroundColor: isReached ? reachedColor : colors.well };
        return (
          <Fragment key={step}>
            {index > 0 ? <View style={[styles.line, fill]} /> : null}
            <View style={[styles.step, fill]}>
              <Icon icon={STATUS_ICONS[step]} size={16} color={isReached ? 'page' : 'quiet'} />
            </View>
          </Fragment>
        );
      })}
    </HStack>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, flexBasis: 110 },
  line: { flex: 1, height: 3 },
  step: { padding: 7, borderRadius: RADIUS.pill },
});
