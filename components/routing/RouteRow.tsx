import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChildRowActions } from '@/components/projects/useChildRowActions';
import type { ChildRowConfig } from '@/components/projects/useChildRowActions';
import { IconButton } from '@/components/ui/IconButton';
import { RowCard } from '@/components/ui/RowCard';
import { CONTENT_GAP } from '@/components/ui/screen/layout';
import { HStack } from '@/components/ui/Stack';
import { IsOnCardContext } from '@/components/ui/surface';
import { Text } from '@/components/ui/Text';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { createStylesHook } from '@/hooks/useTheme';
import { describeRoute } from '@/lib/routing/routeGroups';
import type { LinkedRoute } from '@/lib/routing/routeGroups';
import { joinDetails } from '@/lib/text/phrases';
import { RADIUS, SPACING } from '@/theme/metrics';
import { RouteWire } from './RouteWire';

const ROUTE_ROWS: ChildRowConfig<'routes'> = {
  table: 'routes',
  editorPath: 'route',
  getName: describeRoute,
};

function SourceNode({ source }: { source: string }): ReactElement {
  const styles = useStyles();
  const openScreen = useOpenProjectScreen();
  return (
    <HStack align="flex-end" justify="space-between">
      <View style={styles.source}>
        <Text role="heading" variant="control" color="page">
          {source}
        </Text>
      </View>
      <IconButton
        icon={Plus}
        label={`Add route from ${source}`}
        size={20}
        color="accent"
        onPress={() => openScreen('route/new', { source })}
        style={styles.addButton}
      />
    </HStack>
  );
}

interface RouteRowProps extends LinkedRoute {
  /** The position among the routes of one source. */
  isFirst: boolean;
  isLast: boolean;
}

/** One route. The rows of a source join into one card, so that a large group is virtualized too. */
export const RouteRow = memo(function RouteRow({
  route,
  cableLabel,
  isFirst,
  isLast,
}: RouteRowProps): ReactElement {
  const styles = useStyles();
  const { openEditor, openMenu } = useChildRowActions(ROUTE_ROWS);
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {isFirst ? <SourceNode source={route.source} /> : null}
      <View style={styles.branch}>
        <RouteWire route={route} cableLabel={cableLabel} isLast={isLast} />
        <View style={styles.destination}>
          <IsOnCardContext value>
            <RowCard
              accessibleName={joinDetails(describeRoute(route), route.note)}
              header={<Text variant="control">{route.destination}</Text>}
              onPress={() => openEditor(route)}
              onOpenMenu={() => openMenu(route)}
              style={styles.destinationCard}
            >
              {route.note ? (
                <Text variant="caption" color="quiet">
                  {route.note}
                </Text>
              ) : null}
            </RowCard>
          </IsOnCardContext>
        </View>
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: SPACING.md, backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: {
    marginBottom: CONTENT_GAP,
    paddingBottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  source: {
    flexShrink: 1,
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.ink,
  },
  addButton: { marginBottom: -6 },
  branch: { flexDirection: 'row', paddingLeft: SPACING.md },
  destination: { flex: 1, paddingTop: SPACING.sm },
  destinationCard: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.control,
    paddingVertical: 11,
  },
}));
