import { useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/lib/errors';
import { decodeDocument } from '@/lib/schedule/decodeDocument';
import { parseTable } from '@/lib/schedule/parseTable';
import { requireSizeWithinLimit } from '@/lib/schedule/table';
import type { ScheduleTable } from '@/lib/schedule/table';

export interface ScheduleSource {
  /** The file's name, or "Pasted rows". */
  name: string;
  table: ScheduleTable;
}

interface SourceReader {
  isReading: boolean;
  errorMessage: string | undefined;
  readFile(): Promise<void>;
  readPastedText(text: string): Promise<void>;
}

export function useScheduleSource(onRead: (source: ScheduleSource) => void): SourceReader {
  const { documents } = useServices();
  const [isReading, setIsReading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function readSource(loadSource: () => Promise<ScheduleSource | null>): Promise<void> {
    setIsReading(true);
    setErrorMessage(undefined);
    try {
      const source = await loadSource();
      if (source) onRead(source);
    } catch (error) {
      setErrorMessage(describeError(error, 'That could not be read. Try again.'));
    }
    setIsReading(false);
  }

  return {
    isReading,
    errorMessage,
    readFile: () =>
      readSource(async () => {
        const file = await documents.pickDocument();
        return file && { name: file.fileName, table: await parseTable(await decodeDocument(file)) };
      }),
    readPastedText: (text) =>
      readSource(async () => {
        requireSizeWithinLimit(new TextEncoder().encode(text).byteLength);
        return { name: 'Pasted rows', table: await parseTable(text) };
      }),
  };
}
