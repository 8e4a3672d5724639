// A job with a value in every printed field, and a row for each value of a printed enum.
import { randomUUID } from 'node:crypto';
import { SAMPLE_LIBRARY } from '../../../dev/samples/everyTable';
import { createJobBuilder } from '../../../dev/samples/jobBuilder';
import { BLANK_END } from '../../../lib/cables/cable';
import { TABLES } from '../../../lib/db/tables';
import { toMicrometres } from '../../../lib/units/length';
import { addSurveyRows } from './surveyRows';

const {
  cableTypes: [cableType],
  cableSpecs: [cableSpec],
  connectors: [connector],
} = SAMPLE_LIBRARY;

/** The printed form of the fixture's numbers, flags and timestamps. */
export const FORMATTED_VALUES = {
  cables: [
    '7 × 13 ft',
    '3 ferrules, 22 AWG',
    'cut 1½ in',
    'cut 19 mm',
    'Through the void',
    'Bought ready-made',
    'Estimated: measure first',
    'Changed after cutting',
  ],
  parts: ['WITH 15% SPARE', 'from 750 ft reels'],
  survey: ['Full survey', '83 ft'],
  rack: ['3 RU · 417 mm · 2 × C19 · 1.7 A', '165 Screws', '13 A × 0.7'],
  amps: ['5.3 Ω', '−4.5 dB', '95 W of taps'],
  endpoints: ['6 ×'],
  switches: ['3071 PoE'],
  fat: ['15 Apr 2026 09:41'],
  notes: ['862'],
  standards: ['cut 2¼ in'],
  photos: ['Added 14 Mar 2026'],
};

function createHeatshrink(length, hsUnit) {
  return { hsEnabled: true, hsLength: toMicrometres(length, hsUnit), hsUnit };
}

function addCableRows({ addRow }, fillText, roomIds) {
  const addEnd = (values) =>
    addRow('cableEnds', { ...BLANK_END, ...fillText('cableEnds', 'hsSize', 'hsColour'), ...values })
      .id;
  for (const bought of [false, true]) {
    addRow('cableRuns', {
      ...fillText('cableRuns', 'label', 'collar', 'jacketColour', 'note'),
      ...roomIds,
      cableSpecId: cableSpec.id,
      endAId: addEnd({ connectorId: connector.id, gender: 'f', ...createHeatshrink(1.5, 'in') }),
      endBId: addEnd({
        kind: 'ferrule',
        ferruleAwg: 22,
        ferruleConductors: 3,
        ...createHeatshrink(19, 'mm'),
      }),
      quantity: 7,
      lengthEach: toMicrometres(13, 'ft'),
      bought,
      numberEachPiece: false,
      estimated: true,
      throughVoid: true,
      acceptedWarnings: [],
      changedAfterCutting: true,
    });
  }
  addRow('totalsSettings', { sparePercent: 15, reelLength: toMicrometres(750, 'ft') });
}

function addStandardRows({ addRow }, fillText) {
  addRow('standards', {
    ...fillText('standards', 'body', 'labelScheme', 'colourRules', 'hsSize', 'hsColour'),
    ...createHeatshrink(2.25, 'in'),
  }).labelScheme += ' PREFIX-01';
  const cableTypeId = cableType.id;
  addRow('cableTypeStandards', {
    ...fillText('cableTypeStandards', 'labelPrefix', 'jacketColour'),
    cableTypeId,
  });
  // Without a prefix of its own, a row prints that of the cable type.
  addRow('cableTypeStandards', { labelPrefix: null, jacketColour: null, cableTypeId });
}

function addEquipmentRows({ addRow, data }, fillText, roomId) {
  for (const plug of TABLES.gear.plug.enumValues) {
    addRow('gear', {
      ...fillText('gear', 'name'),
      ru: 3,
      depth: toMicrometres(417, 'mm'),
      depthUnit: 'mm',
      plug,
      plugCount: 2,
      rackScrews: true,
      drawA: 1_700,
    });
  }
  addRow('rackSettings', {
    screwsPerRu: 5,
    circuitCapacityA: 13_000,
    circuitLoadFactor: 0.7,
    roomId,
  });
  for (const signal of TABLES.routes.signal.enumValues) {
    addRow('routes', {
      ...fillText('routes', 'source', 'destination', 'note'),
      signal,
      cableRunId: data.cableRuns[0].id,
    });
  }
  const ampId = addRow('amps', fillText('amps', 'name')).id;
  for (const mode of TABLES.ampChannels.mode.enumValues) {
    addRow('ampChannels', {
      ...fillText('ampChannels', 'output', 'destination', 'limiter'),
      ampId,
      mode,
      loadOhms: 5.3,
      gainDb: -4.5,
      tapWatts: 95,
    });
  }
  for (const kind of TABLES.endpoints.kind.enumValues) {
    const { id } = addRow('endpoints', {
      ...fillText('endpoints', 'name', 'location', 'connectors'),
      kind,
      roomId,
    });
    addRow('endpointConnectors', {
      endpointId: id,
      connectorId: connector.id,
      gender: 'm',
      count: 6,
    });
  }
  const switchId = addRow(
    'switches',
    fillText('switches', 'name', 'mgmtIp', 'programmingNotes'),
  ).id;
  addRow('switchPorts', {
    ...fillText('switchPorts', 'port', 'desc'),
    switchId,
    vlan: 3071,
    poe: true,
  });
}

function addFatRows({ addRow }, fillText) {
  const fatDeviceId = addRow('fatDevices', fillText('fatDevices', 'name')).id;
  const results = TABLES.fatItems.result.enumValues;
  for (const [index, heading] of TABLES.fatItems.heading.enumValues.entries()) {
    addRow('fatItems', {
      ...fillText('fatItems', 'programBlock', 'text', 'note', 'expectedValue'),
      fatDeviceId,
      heading,
      result: results[index % results.length],
      testedAt: new Date(2026, 3, 15, 9, 41).toISOString(),
      ampChannelId: null,
    });
  }
}

function addNoteRows({ addRow }, fillText) {
  for (const kind of TABLES.notes.kind.enumValues)
    addRow('notes', { ...fillText('notes', 'body'), kind });
  for (const status of TABLES.returnItems.status.enumValues) {
    addRow('returnItems', { ...fillText('returnItems', 'item', 'reason'), qty: 862, status });
  }
}

/** Each text is a unique marker such as `[gear.name#12]`, followed by `textSuffix`. */
export function buildEveryFieldFixture(textSuffix = '') {
  const texts: { columnKey: string; text: string }[] = [];

  function fillText(tableName: string, ...columnNames: string[]) {
    const entries = columnNames.map((columnName) => {
      const columnKey = `${tableName}.${columnName}`;
      const text = `[${columnKey}#${texts.length}]${textSuffix}`;
      texts.push({ columnKey, text });
      return [columnName, text];
    });
    return Object.fromEntries(entries);
  }

  const job = createJobBuilder(
    {
      ...fillText('projects', 'name', 'client', 'site', 'jobNo'),
      id: randomUUID(),
      lengthUnit: 'ft',
    },
    randomUUID,
  );
  const [fromRoomId, toRoomId] = [true, false].map(
    (surveyed) => job.addRow('rooms', { ...fillText('rooms', 'name'), surveyed }).id,
  );
  addCableRows(job, fillText, { fromRoomId, toRoomId });
  addStandardRows(job, fillText);
  addSurveyRows(job, fillText, { fromRoomId, toRoomId });
  addEquipmentRows(job, fillText, fromRoomId);
  addFatRows(job, fillText);
  addNoteRows(job, fillText);

  const catalogRows = {
    cableTypes: [{ ...cableType, ...fillText('cableTypes', 'name', 'labelPrefix') }],
    cableSpecs: [{ ...cableSpec, ...fillText('cableSpecs', 'name') }],
    connectorFamilies: SAMPLE_LIBRARY.connectorFamilies,
    connectors: [{ ...connector, ...fillText('connectors', 'name') }],
  };
  const header = {
    to: fillText('contactPresets', 'name', 'company', 'phone', 'email'),
    from: fillText('contactPresets', 'name', 'company', 'phone', 'email'),
    branding: fillText('brandingHeaders', 'text'),
    ...fillText('exportSettings', 'notes'),
  };
  return { data: job.data, catalogRows, header, texts };
}
