import { withTimeout } from 'es-toolkit';
import { printToFileAsync } from 'expo-print';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { Printer } from '@/lib/pdf/printer';
import { consumeFile } from './consumeFile';
import { assertDiskSpace } from './diskSpace';

// Neither platform times out by itself.
const PRINT_TIMEOUT_MS = 120_000;

// Two prints at once hang on Android.
const enqueue = pLimit(1);

export const printer: Printer = {
  engine: Platform.OS === 'ios' ? 'webkit' : 'chromium',

  async printToPdf(html, { width, height, margins }) {
    // expo-print reports a full disk as a general failure. A PDF is about the size of its HTML.
    assertDiskSpace(html.length);
    // Without `textZoom`, Android scales the text by the phone's font setting.
    const options = { html, width, height, margins, textZoom: 100 };
    const { uri, numberOfPages } = await enqueue(() =>
      withTimeout(() => printToFileAsync(options), PRINT_TIMEOUT_MS),
    );
    const bytes = await consumeFile(uri);
    // iOS resolves with an empty PDF when its web view has laid nothing out.
    if (numberOfPages === 0) throw new Error('printToFileAsync returned a PDF with no pages');
    return bytes;
  },
};
