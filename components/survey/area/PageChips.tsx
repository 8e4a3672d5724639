import { useCallback, useEffect, useRef } from 'react';
import type { ComponentRef, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { layoutStyles } from '@/components/ui/screen/layout';
import { countProgress } from '@/lib/survey/area';
import type { Area } from '@/lib/survey/area';
import { listPageItems, PAGE_LABELS, PAGES } from '@/lib/survey/pages';
import type { Page } from '@/lib/survey/pages';
import { SPACING } from '@/theme/metrics';

/** How much of the row stays visible to the left of the selected chip. */
const LEADING_CLEARANCE = 100;

interface PageChipsProps {
  area: Area;
  selectedPage: Page;
  onSelect(page: Page): void;
}

function describePage(area: Area, page: Page): string {
  const { answeredCount, questionCount } = countProgress(listPageItems(area, page));
  const label = PAGE_LABELS[page];
  return questionCount > 0 ? `${label} ${answeredCount}/${questionCount}` : label;
}

/** A row of an area's pages that keeps the selected one in view. */
export function PageChips({ area, selectedPage, onSelect }: PageChipsProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const offsetsRef = useRef(new Map<Page, number>());

  const revealSelectedChip = useCallback(() => {
    const offset = offsetsRef.current.get(selectedPage) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - LEADING_CLEARANCE) });
  }, [selectedPage]);
  useEffect(revealSelectedChip, [revealSelectedChip]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[layoutStyles.column, styles.scroller]}
      contentContainerStyle={styles.content}
    >
      {PAGES.map((page) => {
        const isSelected = page === selectedPage;
        return (
          <View
            key={page}
            onLayout={({ nativeEvent }) => {
              offsetsRef.current.set(page, nativeEvent.layout.x);
              if (isSelected) revealSelectedChip();
            }}
          >
            <Chip
              label={isSelected ? describePage(area, page) : PAGE_LABELS[page]}
              isSelected={isSelected}
              onPress={() => onSelect(page)}
            />
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginTop: SPACING.xs },
  content: { gap: 6, paddingHorizontal: SPACING.lg },
});
