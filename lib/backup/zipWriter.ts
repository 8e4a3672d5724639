import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { AppendChunk } from '@/lib/files/fileExporter';

// Small, because the Zip keeps each compressor's buffers until the archive ends.
const DEFLATE_CHUNK_BYTES = 64 * 1024;
const DEFLATE_OPTIONS = { level: 1, mem: 2 } as const;

export interface ZipWriter {
  addStored(entryName: string, bytes: Uint8Array): Promise<void>;
  addDeflated(entryName: string, bytes: Uint8Array): Promise<void>;
  end(): Promise<void>;
}

/** Each call resolves once its bytes have reached `appendChunk`, so none pile up in memory. */
export function createZipWriter(appendChunk: AppendChunk): ZipWriter {
  const outputs: { error: Error | null; chunk: Uint8Array }[] = [];
  const zip = new Zip((error, chunk) => outputs.push({ error, chunk }));

  async function flushOutputs(): Promise<void> {
    for (const { error, chunk } of outputs.splice(0)) {
      if (error) throw error;
      await appendChunk(chunk);
    }
  }

  return {
    addStored(entryName, bytes) {
      const entry = new ZipPassThrough(entryName);
      zip.add(entry);
      entry.push(bytes, true);
      return flushOutputs();
    },

    async addDeflated(entryName, bytes) {
      const entry = new ZipDeflate(entryName, DEFLATE_OPTIONS);
      zip.add(entry);
      for (let offset = 0; offset <= bytes.length; offset += DEFLATE_CHUNK_BYTES) {
        const endOffset = offset + DEFLATE_CHUNK_BYTES;
        entry.push(bytes.subarray(offset, endOffset), endOffset > bytes.length);
        await flushOutputs();
      }
    },

    end() {
      zip.end();
      return flushOutputs();
    },
  };
}
