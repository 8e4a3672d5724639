import { indexById } from '@/lib/db/rows';
import { needsRetest } from '@/lib/fat/linkedChecks';
import { syncChannelItems, syncRouteItem } from '@/lib/fat/syncItemTexts';
import { toggleResult } from '@/lib/fat/writeFat';
import { openProject } from './fatFixture';

let project;
let item;

const findUntestedItem = (templateKey) =>
  project.data.fatItems.find((row) => row.templateKey === templateKey && row.result === 'untested');
const loadItem = async () => (await project.loadData()).fatItems.find(({ id }) => id === item.id);
const pressPass = () =>
  project.repository.write((transaction) => toggleResult(transaction, item.id, 'pass'));

beforeEach(async () => {
  project = await openProject();
});

describe('after its channel is edited', () => {
  function editChannel(patch) {
    const channel = project.data.ampChannels.find(({ id }) => id === item.ampChannelId);
    return project.repository.write(async (transaction) => {
      await transaction.updateRows('ampChannels', [channel.id], patch);
      await syncChannelItems(transaction, channel, { ...channel, ...patch });
    });
  }

  const loadNeedsRetest = async () =>
    needsRetest(await loadItem(), indexById((await project.loadData()).ampChannels));

  beforeEach(() => {
    item = findUntestedItem('channelOutput');
  });

  test('an untested item names the new zone', async () => {
    await editChannel({ destination: 'Balcony' });
    expect((await loadItem()).text).toContain('Balcony: set as listed');
  });

  test('a tested item keeps the text that it was tested under', async () => {
    await pressPass();
    await editChannel({ destination: 'Balcony' });
    expect((await loadItem()).text).toBe(item.text);
  });

  test('a reworded item keeps its text', async () => {
    await project.repository.write((transaction) =>
      transaction.updateRows('fatItems', [item.id], { text: 'Sweep it' }),
    );
    await editChannel({ destination: 'Balcony' });
    expect((await loadItem()).text).toBe('Sweep it');
  });

  test('a passed item needs a retest', async () => {
    await pressPass();
    await editChannel({ gainDb: -33 });
    expect(await loadNeedsRetest()).toBe(true);
  });

  test('passing it again records the retest instead of clearing the result', async () => {
    await pressPass();
    await editChannel({ gainDb: -33 });
    await pressPass();
    expect([(await loadItem()).result, await loadNeedsRetest()]).toEqual(['pass', false]);
  });
});

test('an untested route item names the route’s new destination', async () => {
  item = findUntestedItem('route');
  const route = project.data.routes.find(({ id }) => id === item.routeId);
  await project.repository.write((transaction) =>
    syncRouteItem(transaction, route, { ...route, destination: 'Balcony' }),
  );
  expect((await loadItem()).text).toContain('Balcony');
});
