import { randomUUID } from 'node:crypto';
import { noop } from 'es-toolkit';
import { openRepository } from '@/lib/openRepository';
import { openMemoryConnection } from '../support/memoryDatabase';
import { createMemoryFiles } from '../support/memoryFiles';

/** Starts the app on a copy of a device's rows and files. */
export async function launchCopy(source) {
  const connection = await openMemoryConnection(source.connection.exportBytes());
  const files = createMemoryFiles();
  for (const fileName of await source.files.listNames()) {
    await files.save(fileName, await source.files.read(fileName));
  }
  const services = { openDatabase: async () => connection, createId: randomUUID, files };
  return { repository: await openRepository(services), connection, services, files };
}

export async function restartApp({ connection, services, files }) {
  // SQLite discards a transaction that a crash left open. Without one, ROLLBACK is an error.
  await connection.runScript('ROLLBACK').catch(noop);
  return { repository: await openRepository(services), files };
}

/**
 * Counts each SQL call and each file write or delete as one step, and rejects the steps whose
 * index satisfies `shouldFail`. Returns the function that removes the fault and gives the count.
 */
export function injectFault({ connection, files }, shouldFail: (stepIndex: number) => boolean) {
  let stepCount = 0;
  const methods = [
    [connection, 'runQuery'],
    [connection, 'runScript'],
    [files, 'save'],
    [files, 'delete'],
  ];
  const spies = methods.map(([target, methodName]) => {
    const callOriginal = target[methodName];
    return jest.spyOn(target, methodName).mockImplementation(async (...parameters) => {
      if (shouldFail(stepCount++)) throw new Error('Injected fault');
      return callOriginal(...parameters);
    });
  });
  return () => {
    spies.forEach((spy) => spy.mockRestore());
    return stepCount;
  };
}
