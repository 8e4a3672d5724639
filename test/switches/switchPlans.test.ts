import { layOutPortMap } from '@/lib/switches/portMap';
import {
  buildPortSeries,
  findFreePortName,
  listPortNames,
  proposeFirstPortName,
} from '@/lib/switches/portNames';
import { listPortRange, listSwitchPlans } from '@/lib/switches/switchPlans';
import { duplicateSwitch } from '@/lib/switches/writeSwitches';
import { createTestJob, openMemoryRepository } from '../support/memoryRepository';
import { renderSectionText } from '../support/reportText';

const createPorts = (names) => names.map((port) => ({ id: port, port }));

function createSwitchJob(...switches) {
  const job = createTestJob();
  switches.forEach(({ ports = [], ...values }, index) => {
    const defaults = { name: `Switch ${index + 1}`, mgmtIp: null, programmingNotes: '' };
    const { id: switchId } = job.addRow('switches', { ...defaults, sortOrder: index, ...values });
    ports.forEach((port, sortOrder) =>
      job.addRow('switchPorts', {
        switchId,
        vlan: null,
        poe: false,
        desc: null,
        sortOrder,
        ...port,
      }),
    );
  });
  return job.data;
}

test('1/A2 sorts before 1/A10', () => {
  const [plan] = listSwitchPlans(
    createSwitchJob({ ports: createPorts(['2/A1', '1/B1', '1/A10', '1/A2']) }),
  );
  expect(listPortNames(plan.ports)).toEqual(['1/A2', '1/A10', '1/B1', '2/A1']);
});

test.each([
  ['2', '4'],
  ['4', '2'],
])('the range from %s to %s includes both ends', (firstPortId, lastPortId) => {
  const ports = createPorts(buildPortSeries('1', 8));
  expect(listPortNames(listPortRange(ports, { firstPortId, lastPortId }))).toEqual(['2', '3', '4']);
});

test('a VLAN has the same colour on every switch', () => {
  const [first, second] = listSwitchPlans(
    createSwitchJob(
      {
        ports: [
          { port: '1', vlan: 10 },
          { port: '2', vlan: 20 },
        ],
      },
      { ports: [{ port: '1', vlan: 20 }] },
    ),
  );
  expect(second.vlanColours.get(20)).toBe(first.vlanColours.get(20));
  expect(second.vlanColours.get(20)).not.toBe(first.vlanColours.get(10));
});

test('switches conflict only when they have the same address', () => {
  const data = createSwitchJob({ mgmtIp: '10.0.0.2' }, { mgmtIp: '10.0.0.2/24' }, {}, {});
  const conflicts = listSwitchPlans(data).map((plan) => plan.conflictingSwitch?.name);
  expect(conflicts).toEqual(['Switch 2', 'Switch 1', undefined, undefined]);
});

test('new ports continue the largest bank', () => {
  expect(proposeFirstPortName(createPorts([...buildPortSeries('1/A1', 24), 'SFP1']))).toBe('1/A25');
});

test.each([
  ['1', '3'],
  ['Uplink', 'Uplink (copy)'],
])('a duplicate of port %s is named %s', (name, expected) => {
  expect(findFreePortName(name, createPorts(['1', '2', '4', 'Uplink']))).toBe(expected);
});

test('the map has a block for each bank and each 24 ports', () => {
  const blocks = layOutPortMap(createPorts([...buildPortSeries('1/A1', 48), 'SFP1', 'SFP2']));
  expect(blocks.map(({ prefix, cells }) => [prefix, cells[0].label, cells.length])).toEqual([
    ['1/A', '1', 24],
    ['1/A', '25', 24],
    ['SFP', '1', 2],
  ]);
});

test('a deleted port leaves a gap in the map', () => {
  const listPositions = (names) =>
    layOutPortMap(createPorts(names))[0].cells.map(({ centreX, jack }) => [centreX, jack.labelY]);
  const [first, second, , fourth] = listPositions(['1', '2', '3', '4']);
  expect(listPositions(['1', '2', '4'])).toEqual([first, second, fourth]);
});

test('a duplicated switch keeps its ports but not its address', async () => {
  const data = createSwitchJob({ mgmtIp: '10.0.0.2', ports: [{ port: '1', vlan: 10 }] });
  const { repository } = await openMemoryRepository(data);
  await repository.write((transaction) => duplicateSwitch(transaction, data.switches[0]));
  const switches = await repository.listRows('switches');
  expect(switches).toMatchObject([
    { name: 'Switch 1', mgmtIp: '10.0.0.2' },
    { name: 'Switch 1 (copy)', mgmtIp: null },
  ]);
  expect(await repository.listRows('switchPorts', { switchId: switches[1].id })).toMatchObject([
    { port: '1', vlan: 10 },
  ]);
});

test('the report prints the address, the notes and the port list', () => {
  const ports = [{ port: '1/A2', vlan: 20, poe: true, desc: '<Camera>' }];
  const data = createSwitchJob({ mgmtIp: '10.0.0.2', programmingNotes: 'IGMP on', ports });
  expect(renderSectionText('switches', data)).toMatch(
    /Switch 1 Management address 10\.0\.0\.2 .* Programming notes IGMP on .* 1\/A2 20 PoE <Camera>/,
  );
});

test('the report prints a switch that has no ports', () => {
  expect(renderSectionText('switches', createSwitchJob({}))).toContain(
    'Switch 1 No ports are listed.',
  );
});
