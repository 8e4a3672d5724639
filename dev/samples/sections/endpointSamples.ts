import { range } from 'es-toolkit';
import type { Gender } from '@/lib/catalog/catalog';
import type { EndpointKind } from '@/lib/endpoints/endpoints';
import type { JobBuilder } from '../jobBuilder';
import type { SectionSamples } from '../sectionSamples';

type SampleConnector = [count: number, connectorId: string, gender: Gender];

type SampleEndpoint = [
  kind: EndpointKind,
  name: string,
  location: string,
  pickedConnectors: SampleConnector[],
  otherConnectors?: string,
];

const STAGE_PLATE: SampleConnector[] = [
  [8, 'xlr-3-panel', 'f'],
  [2, 'xlr-3-panel', 'm'],
  [2, 'ethercon-panel', 'f'],
];
const CAMERA: SampleConnector[] = [
  [1, 'bnc-75', 'f'],
  [1, 'rj45-keystone', 'f'],
];
const DISPLAY: SampleConnector[] = [
  [1, 'hdmi', 'f'],
  [1, 'rj45-keystone', 'f'],
];
const TABLE_BOX: SampleConnector[] = [
  [1, 'hdmi-panel', 'f'],
  [1, 'usb-c', 'f'],
  [2, 'rj45-keystone', 'f'],
];

const MAIN_HALL: SampleEndpoint[] = [
  ['plate', 'Stage left', 'Floor box, behind the piano', STAGE_PLATE],
  ['plate', 'Mix position', 'Under the desk', [[4, 'ethercon-panel', 'f']]],
  ['input', 'Antennas', 'Above stage centre', [[2, 'bnc-50', 'f']]],
  [
    'plate',
    'Stage centre',
    'Floor box, by the lectern',
    [...STAGE_PLATE, [4, 'speakon-nl4-panel', 'none']],
  ],
  ['plate', 'Stage right', 'Floor box, by the drums', STAGE_PLATE],
  ['device', 'Camera 1', 'Left wall, 9 ft up', CAMERA],
  ['device', 'Camera 2', 'Right wall, 9 ft up', CAMERA],
  ['device', 'Camera 3', 'Balcony rail', CAMERA],
];

const LOBBY: SampleEndpoint[] = [
  [
    'device',
    'Lobby ceiling',
    '12 speakers, tapped at 7.5 W',
    [],
    'Push terminals, looped to the next speaker',
  ],
];

const BOARDROOM: SampleEndpoint[] = [
  ['plate', 'Table box', 'Centre of the table', TABLE_BOX, '2 mains sockets'],
  ['input', 'Table microphones', 'One at each end', [[2, 'xlr-3-panel', 'f']]],
  ['device', 'Left display', 'Front wall', [...DISPLAY, [1, 'de-9', 'm']]],
  ['device', 'Right display', 'Front wall', DISPLAY],
  ['device', 'Ceiling speakers', '2 speakers, tapped at 15 W', [], 'Push terminals'],
];

const CABLE_ROWS_PER_ENDPOINT = 20;

function addEndpoints(job: JobBuilder, roomName: string, samples: readonly SampleEndpoint[]): void {
  const roomId = job.getRoomId(roomName);
  for (const [kind, name, location, pickedConnectors, connectors = null] of samples) {
    const values = { kind, name, roomId, location, connectors };
    const endpoint = job.addRow('endpoints', { ...values, sortOrder: job.data.endpoints.length });
    for (const [count, connectorId, gender] of pickedConnectors) {
      const sortOrder = job.data.endpointConnectors.length;
      job.addRow('endpointConnectors', {
        endpointId: endpoint.id,
        connectorId,
        gender,
        count,
        sortOrder,
      });
    }
  }
}

export const endpointSamples: SectionSamples = {
  church(job) {
    addEndpoints(job, 'Main hall', MAIN_HALL);
    addEndpoints(job, 'Lobby', LOBBY);
  },
  meetingRooms: (job) => addEndpoints(job, 'Boardroom', BOARDROOM),
  generate(job, { cableRowCount, random }) {
    for (const index of range(Math.ceil(cableRowCount / CABLE_ROWS_PER_ENDPOINT))) {
      const connectors = random.pickItem([STAGE_PLATE, TABLE_BOX, DISPLAY]);
      addEndpoints(job, random.pickItem(job.data.rooms).name, [
        ['plate', `Plate ${index + 1}`, 'Front wall', connectors],
      ]);
    }
  },
};
