import type { CableSpec, Catalog } from '@/lib/catalog/catalog';
import { matchCables } from '../entryNames';
import { createNameQuestion } from '../questions';
import { acceptCell, toReading, UNANSWERED } from './reading';
import type { CellReading } from './reading';

export function readCableCell(text: string, catalog: Catalog): CellReading<CableSpec> {
  const [match, otherMatch] = matchCables(text, catalog);
  if (match && !otherMatch) return toReading(acceptCell(match));
  const question = createNameQuestion('cable', text);
  return {
    questions: [question],
    resolve(answers) {
      const spec = catalog.cableSpecs.findById(answers[question.id]?.cableSpecId ?? null);
      return spec ? acceptCell(spec) : UNANSWERED;
    },
  };
}
