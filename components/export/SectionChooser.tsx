import { xor } from 'es-toolkit';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useExportSettings } from '@/hooks/export/useExportSettings';
import { useProjectSelector } from '@/hooks/useProject';
import { isPresetChosen, SECTION_PRESETS, toPresetPatch } from '@/lib/report/exportSettings';
import {
  describeSectionCount,
  listFilledSectionKeys,
  REPORT_SECTIONS,
} from '@/lib/report/sectionRegistry';
import { SPACING } from '@/theme/metrics';

export function SectionChooser(): ReactElement {
  const data = useProjectSelector((projectData) => projectData);
  const { settings, updateSettings } = useExportSettings();
  const filledKeys = listFilledSectionKeys(data);
  const presets = SECTION_PRESETS.filter(({ sectionKeys }) =>
    sectionKeys.some((key) => filledKeys.includes(key)),
  );

  return (
    <>
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset.name}
            label={preset.name}
            isSelected={isPresetChosen(preset, settings)}
            onPress={() => updateSettings(toPresetPatch(preset))}
          />
        ))}
      </ChipRow>
      <Card gap="none" style={styles.card}>
        {filledKeys.map((key) => {
          const isChosen = !settings.excludedSections.includes(key);
          return (
            <Touchable
              key={key}
              role="checkbox"
              aria-checked={isChosen}
              onPress={() =>
                updateSettings((stored) => ({
                  excludedSections: xor(stored.excludedSections, [key]),
                }))
              }
            >
              <HStack gap="md">
                <Icon
                  icon={isChosen ? SquareCheck : Square}
                  size={22}
                  color={isChosen ? 'accent' : 'quiet'}
                />
                <Text variant="medium" grow>
                  {REPORT_SECTIONS[key].title}
                </Text>
                <Text variant="caption" color="quiet">
                  {describeSectionCount(key, data)}
                </Text>
              </HStack>
            </Touchable>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });
