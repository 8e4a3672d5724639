import { saveNote, splitNoteBody } from '@/lib/notes/notes';
import { returnFormSchema } from '@/lib/notes/returnForm';
import { getNextStatus, listReturnFigures } from '@/lib/notes/returns';
import { createTestJob, openMemoryRepository } from '../support/memoryRepository';
import { renderSectionText } from '../support/reportText';

const LONG_LINE =
  'The conduit under the aisle is blocked, so the camera lines go over the balcony.';

describe('notes', () => {
  async function saveBodies(...bodies: string[]) {
    const { data } = createTestJob();
    const { repository } = await openMemoryRepository(data);
    for (const body of bodies) {
      const note = { id: 'note-1', projectId: data.project.id, kind: 'design', body };
      await repository.write((transaction) => saveNote(transaction, note));
    }
    return repository.listRows('notes');
  }

  test('successive keystrokes update one row', async () => {
    expect(await saveBodies('A', 'Am', 'Amp')).toMatchObject([{ body: 'Amp' }]);
  });

  test('a blank note is not kept', async () => {
    expect(await saveBodies('A', ' \n')).toEqual([]);
  });

  test('a short first line is the title', () => {
    expect(splitNoteBody('\nAccess\n\nSide door\nKey in the office')).toEqual({
      title: 'Access',
      text: 'Side door\nKey in the office',
    });
  });

  test('a long first line stays in the text', () => {
    expect(splitNoteBody(LONG_LINE)).toEqual({ title: null, text: LONG_LINE });
  });

  test.each(['One line only', LONG_LINE, '<b>Not bold</b> & more'])(
    'the report prints "%s" as typed',
    (body) => {
      const job = createTestJob();
      job.addRow('notes', { kind: 'install', body, sortOrder: 0 });
      expect(renderSectionText('notes', job.data)).toContain(`Install notes ${body}`);
    },
  );
});

describe('returns', () => {
  test.each([
    ['pending', 'shipped'],
    ['shipped', 'credited'],
    ['credited', undefined],
  ])('the status after %s is %s', (status, expected) => {
    expect(getNextStatus(status)).toBe(expected);
  });

  test('the figures sum quantities by status', () => {
    const items = [
      { status: 'pending', qty: 2 },
      { status: 'credited', qty: 1 },
      { status: 'pending', qty: 3 },
    ];
    expect(listReturnFigures(items)).toEqual([
      { label: 'Pending', value: '5' },
      { label: 'Shipped', value: '0' },
      { label: 'Credited', value: '1' },
    ]);
  });

  test.each(['0', '1.5', '1000'])('the form refuses a quantity of %s', (qty) => {
    const { error } = returnFormSchema.safeParse({
      item: 'Amp',
      qty,
      reason: 'Faulty',
      status: 'pending',
    });
    expect(error.issues).toMatchObject([
      { path: ['qty'], message: 'Use a whole number from 1 to 999.' },
    ]);
  });
});
