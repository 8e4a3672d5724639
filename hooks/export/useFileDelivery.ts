import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/lib/errors';
import type { ExportFile, ExportFormat } from '@/lib/files/fileExporter';

export const DESTINATIONS = {
  preview: { label: 'Preview', icon: Eye, failureMessage: 'The preview could not be opened.' },
  share: { label: 'Share', icon: Share, failureMessage: 'The file could not be shared.' },
  save: {
    label: 'Save to device',
    icon: Download,
    failureMessage: 'The file could not be saved there.',
  },
};

export type Destination = keyof typeof DESTINATIONS;

export function listDestinations(format: ExportFormat): Destination[] {
  return format === 'pdf' ? ['preview', 'share', 'save'] : ['share', 'save'];
}

interface FileDelivery {
  deliverFile(file: ExportFile, destination: Destination): Promise<void>;
  /** Asks where the file should go: Share, Save to device or, for a PDF, Preview. */
  offerFile(file: ExportFile): void;
}

/** `onDelivered` is called once a file has been saved or handed to the share sheet. */
export function useFileDelivery(onDelivered?: () => void): FileDelivery {
  const { exporter } = useServices();
  const { showMenu, showToast } = useOverlays();

  async function sendFile(file: ExportFile, destination: Destination): Promise<void> {
    if (destination === 'preview') return exporter.previewPdf(file);
    if (destination === 'share') {
      await exporter.shareFile(file);
    } else {
      const outcome = await exporter.saveToDevice(file);
      if (outcome === 'cancelled') return;
      if (outcome === 'saved') showToast({ message: `Saved ${file.fileName}` });
    }
    onDelivered?.();
  }

  async function deliverFile(file: ExportFile, destination: Destination): Promise<void> {
    try {
      await sendFile(file, destination);
    } catch (error) {
      showToast({
        message: describeError(error, DESTINATIONS[destination].failureMessage),
        isError: true,
        action: { label: 'Retry', onPress: () => deliverFile(file, destination) },
      });
    }
  }

  function offerFile(file: ExportFile): void {
    const items = listDestinations(file.format).map((destination) => ({
      ...DESTINATIONS[destination],
      onPress: () => deliverFile(file, destination),
    }));
    showMenu({ title: file.fileName, items });
  }

  return { deliverFile, offerFile };
}
