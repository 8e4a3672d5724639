import { findAddressError } from '@/lib/switches/address';
import { rangeFormSchema, toRangeFormValues } from '@/lib/switches/rangeForm';
import { createPortFormSchema, createPortSeriesField } from '@/lib/switches/switchForms';
import { getFormErrors } from '../support/formErrors';

describe('management address', () => {
  test.each([
    '192.168.1.2',
    '10.0.1.0',
    '10.0.0.255/23',
    '10.0.0.0/31',
    '169.254.0.9/16',
    'fd00::2',
    'fe80::1/64',
  ])('%s is accepted', (address) => {
    expect(findAddressError(address)).toBeNull();
  });

  test.each([
    ['192.168.1.256', 'four numbers from 0 to 255'],
    ['192.168.1', 'four numbers from 0 to 255'],
    ['192,168,1,2', 'four numbers from 0 to 255'],
    ['192.168.1.2/33', 'four numbers from 0 to 255'],
    ['192.168.001.010', 'leading zeros'],
    ['255.255.255.0', 'subnet mask'],
    ['192.168.1.0/24', 'network’s own address'],
    ['192.168.1.127/25', 'broadcast address'],
    ['0.0.0.0', 'reserved'],
    ['127.0.0.1', 'reserved'],
    ['239.255.0.1', 'reserved'],
    ['::1', 'reserved'],
  ])('%s is rejected with "%s"', (address, expected) => {
    expect(findAddressError(address)).toContain(expected);
  });
});

describe('port form', () => {
  const schema = createPortFormSchema('switch-id', ['1/A2']);
  const values = { port: '1/A1', vlan: '', poe: false, desc: '' };

  test.each([
    ['1', 1],
    ['4094', 4094],
    ['', null],
  ])('VLAN "%s" is stored as %p', (vlan, expected) => {
    expect(schema.parse({ ...values, vlan }).vlan).toBe(expected);
  });

  test.each(['0', '4095', '-1', '10.5'])('VLAN %s is rejected', (vlan) => {
    expect(getFormErrors(schema, { ...values, vlan })).toEqual({
      vlan: 'Use a whole number from 1 to 4094.',
    });
  });

  test('the name of another port is rejected', () => {
    expect(getFormErrors(schema, { ...values, port: '1/a2' })).toEqual({
      port: 'The switch already has this port.',
    });
  });
});

describe('port series', () => {
  const field = createPortSeriesField(['SFP2']);

  test.each([
    ['1', 8, '8'],
    ['1/A1', 24, '1/A24'],
    ['Gi1/0/01', 48, 'Gi1/0/48'],
  ])('from %s, %d ports end at %s', (firstName, count, lastName) => {
    const names = field.parse({ firstName, count });
    expect([names.length, names[0], names.at(-1)]).toEqual([count, firstName, lastName]);
  });

  test.each([
    ['SFP1', 4, 'The switch already has port SFP2.'],
    ['Uplink', 8, 'Give the first port a number, such as 1 or 1/A1.'],
    [' ', 1, 'Give the first port a number, such as 1 or 1/A1.'],
  ])('from "%s", %d ports are rejected', (firstName, count, expected) => {
    expect(getFormErrors(field, { firstName, count })).toEqual({ '': expected });
  });
});

describe('range form', () => {
  const values = toRangeFormValues([{ id: 'first' }, { id: 'last' }]);

  test.each([
    [{ vlan: { action: 'set', text: '20' } }, { vlan: 20 }],
    [{ vlan: { action: 'clear', text: '9999' } }, { vlan: null }],
    [{ poe: 'off' }, { poe: false }],
    [
      { poe: 'on', desc: { action: 'set', text: ' Cameras ' } },
      { poe: true, desc: 'Cameras' },
    ],
  ])('%j changes only %j', (changes, expected) => {
    expect(rangeFormSchema.parse({ ...values, ...changes }).patch).toStrictEqual(expected);
  });

  test('the VLAN limits apply to a range', () => {
    expect(
      getFormErrors(rangeFormSchema, { ...values, vlan: { action: 'set', text: '4095' } }),
    ).toEqual({
      'vlan.text': 'Use a whole number from 1 to 4094.',
    });
  });

  test('a form that changes nothing is rejected', () => {
    expect(getFormErrors(rangeFormSchema, values)).toEqual({
      'vlan.action': 'Choose a VLAN, PoE or description to change.',
    });
  });
});
