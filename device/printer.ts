import { withTimeout } from 'es-toolkit';
import { printToFileAsync } from 'expo-print';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { Printer } from '@/lib/pdf/printer';
import { consumeFile } from './consumeFile';

// Neither platform times out by itself.
const PRINT_TIMEOUT_MS = 120_000;

// Two prints at once hang on Android.
const enqueue = pLimit(1);

export const printer: Printer = {
  engine: Platform.OS === 'ios' ? 'webkit' : 'chromium',

  async printToPdf(html, { width, height, margins }) {
    // Without `textZoom`, Android scales the text by the phone's font setting.
    const options = { html, width, height, margins, textZoom: 100 };
    const { uri } = await enqueue(() =>
      withTimeout(() => printToFileAsync(options), PRINT_TIMEOUT_MS),
    );
    return consumeFile(uri);
  },
};
