import type { ReactElement } from 'react';
import { toOptions } from '@/components/ui/option';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSettings } from '@/hooks/useSettings';
import { useWrite } from '@/hooks/useWrite';
import { APPEARANCE_LABELS, PAPER_LABELS } from '@/lib/settings/settings';
import type { Settings } from '@/lib/settings/settings';
import { PROJECT_UNIT_LABELS } from '@/lib/units/length';
import { SettingsLinks } from './SettingsLinks';

export function SettingsScreen(): ReactElement {
  const settings = useSettings();
  const write = useWrite();
  const updateSettings = (patch: Partial<Settings>): Promise<boolean> =>
    write((transaction) => transaction.updateRows('settings', [settings.id], patch));

  return (
    <ScrollScreen title="Settings">
      <SectionHeading title="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={toOptions(APPEARANCE_LABELS)}
        value={settings.appearance}
        onChange={(appearance) => updateSettings({ appearance })}
      />
      <SectionHeading title="Defaults for new projects" />
      <SegmentedControl
        label="Default length unit"
        options={toOptions(PROJECT_UNIT_LABELS)}
        value={settings.defaultLengthUnit}
        onChange={(defaultLengthUnit) => updateSettings({ defaultLengthUnit })}
      />
      <SegmentedControl
        label="Default paper"
        options={toOptions(PAPER_LABELS)}
        value={settings.defaultPaper}
        onChange={(defaultPaper) => updateSettings({ defaultPaper })}
      />
      <SettingsLinks />
    </ScrollScreen>
  );
}
