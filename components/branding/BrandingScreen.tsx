import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { AutosaveField } from '@/components/ui/AutosaveField';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { useBranding } from '@/hooks/branding/useBranding';
import { useLogoActions } from '@/hooks/branding/useLogoActions';
import { updateBranding } from '@/lib/branding/branding';
import { REPORT_SECTIONS } from '@/lib/report/sectionRegistry';
import { BrandingPreview } from './BrandingPreview';

export function BrandingScreen(): ReactElement {
  const branding = useBranding();
  const { chooseLogo, removeLogo } = useLogoActions();
  return (
    <ScrollScreen title="Branding" subtitle="On the first page of each report">
      <BrandingPreview title="Project name" subtitle={REPORT_SECTIONS.cables.title} />
      <Columns minColumnWidth={165}>
        <Button
          label={branding.imageUri ? 'Change image' : 'Choose image'}
          icon={ImagePlus}
          variant="secondary"
          onPress={chooseLogo}
        />
        {branding.imageUri ? (
          <Button label="Remove image" icon={Trash2} variant="secondary" onPress={removeLogo} />
        ) : null}
      </Columns>
      <AutosaveField
        label="Header text"
        placeholder="Company name, address, website"
        hint="Saved as you type. Two or three short lines fit best."
        multiline
        initialText={branding.text ?? ''}
        save={(transaction, text) => updateBranding(transaction, { text: text.trim() || null })}
      />
    </ScrollScreen>
  );
}
