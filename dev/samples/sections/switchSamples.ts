import { range } from 'es-toolkit';
import type { NetworkSwitch, Port } from '@/lib/switches/switchPlans';
import type { JobBuilder } from '../jobBuilder';
import type { SectionSamples } from '../sectionSamples';

/** `port` defaults to the position in the list. */
type SamplePort = Partial<Pick<Port, 'port' | 'vlan' | 'poe' | 'desc'>>;

const createPorts = (settings: SamplePort, ...descriptions: string[]): SamplePort[] =>
  descriptions.map((desc) => ({ ...settings, desc }));

const CHURCH_PORTS: SamplePort[] = [
  ...createPorts({ vlan: 10 }, 'DSP', 'Stage box', 'Amp, lobby', 'Mix position'),
  ...createPorts({ vlan: 10, poe: true }, 'Stage left', 'Stage centre', 'Stage right'),
  ...createPorts({ vlan: 10 }, 'Wireless receiver'),
  ...createPorts({ vlan: 11 }, 'DSP, secondary', 'Stage box, secondary', 'Mix position, secondary'),
  {},
  ...createPorts({ vlan: 20, poe: true }, 'Camera 1', 'Camera 2', 'Camera 3'),
  ...createPorts({ vlan: 20 }, 'Video switcher'),
  ...createPorts({ vlan: 99 }, 'Amp, mains', 'Power conditioner'),
  ...range(5).map(() => ({})),
  { vlan: 99, desc: 'Service laptop' },
];

const MEETING_ROOM_PORTS: SamplePort[] = [
  ...createPorts({ vlan: 210, poe: true }, 'Touch panel', 'Camera', 'Booking panel'),
  ...createPorts({ vlan: 210 }, 'Boardroom DSP', 'UPS'),
  ...createPorts({ vlan: 1200 }, 'Room PC', 'Table box'),
  {},
  { port: 'SFP1', desc: 'Trunk to the comms room' },
  { port: 'SFP2' },
];

const CABLE_ROWS_PER_SWITCH = 250;

function addSwitch(
  job: JobBuilder,
  values: Pick<NetworkSwitch, 'name' | 'mgmtIp' | 'programmingNotes'>,
  ports: readonly SamplePort[],
): void {
  const { id } = job.addRow('switches', { ...values, sortOrder: job.data.switches.length });
  ports.forEach((port, index) =>
    job.addRow('switchPorts', {
      switchId: id,
      port: String(index + 1),
      vlan: null,
      poe: false,
      desc: null,
      sortOrder: job.data.switchPorts.length,
      ...port,
    }),
  );
}

export const switchSamples: SectionSamples = {
  church(job) {
    const programmingNotes =
      'VLANs 10 and 11 are Dante, 20 is video and 99 is control.\nEnergy-efficient Ethernet off. IGMP snooping on, with this switch as querier.';
    addSwitch(
      job,
      { name: 'Network switch', mgmtIp: '192.168.99.2', programmingNotes },
      CHURCH_PORTS,
    );
  },
  meetingRooms(job) {
    const programmingNotes = 'SFP1 carries 210 and 1200 tagged. Client IT issues the addresses.';
    addSwitch(
      job,
      { name: 'Network switch', mgmtIp: '10.2.10.4/24', programmingNotes },
      MEETING_ROOM_PORTS,
    );
  },
  generate(job, { cableRowCount, random }) {
    for (const number of range(1, Math.ceil(cableRowCount / CABLE_ROWS_PER_SWITCH) + 1)) {
      const ports = range(48).map((index) => ({
        port: `1/A${index + 1}`,
        vlan: random.pickItem([10, 20, 30, 99]),
        poe: index < 12,
        desc: random.pickItem(job.data.rooms).name,
      }));
      addSwitch(
        job,
        { name: `Switch ${number}`, mgmtIp: `10.0.99.${number}`, programmingNotes: '' },
        ports,
      );
    }
  },
};
