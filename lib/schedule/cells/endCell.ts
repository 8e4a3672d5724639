import { BLANK_END } from '@/lib/cables/cable';
import type { CableEnd, EndKey } from '@/lib/cables/cable';
import { cableEndRules } from '@/lib/cables/recordRules';
import { describeEnd } from '@/lib/cables/wording';
import type { Catalog } from '@/lib/catalog/catalog';
import { GENDER_WORDS } from '@/lib/catalog/spellings';
import { insertGenderWord } from '@/lib/catalog/wording';
import { splitEndText } from '../endText';
import { getConnectorName, matchConnectors } from '../entryNames';
import { createNameQuestion } from '../questions';
import type { CellQuestion } from '../questions';
import { acceptCell, rejectCell, toReading, UNANSWERED } from './reading';
import type { CellReading, CellResult } from './reading';

/** Leaves `name` as it is where it already has that gender, as "XLR-F" beside "F" does. */
function addGender(name: string, genderText: string, catalog: Catalog): string {
  if (name === '' || genderText === '') return name;
  const [match, otherMatch] = matchConnectors(name, catalog);
  const gender = otherMatch ? null : match?.gender;
  const isRedundant = gender && GENDER_WORDS[gender].includes(genderText.toLowerCase());
  return isRedundant ? name : insertGenderWord(name, genderText);
}

/** `genderText` is the cell of a separate gender column. */
export function readEndCell(
  text: string,
  genderText: string,
  endKey: EndKey,
  catalog: Catalog,
): CellReading<CableEnd> {
  const { name: bareName, connectorCount, ferrules } = splitEndText(text);
  const name = addGender(bareName, genderText, catalog);

  function addWrittenParts(baseEnd: CableEnd): CellResult<CableEnd> {
    const end = { ...baseEnd, ...ferrules };
    if (end.kind === 'connector') end.connectorCount = connectorCount ?? end.connectorCount;
    const issue = cableEndRules.safeParse(end).error?.issues[0];
    return issue ? rejectCell(endKey, text, issue.message) : acceptCell(end);
  }

  if (name === '' && ferrules) return toReading(addWrittenParts({ ...BLANK_END, kind: 'ferrule' }));
  const [match, otherMatch] = matchConnectors(name, catalog);
  if (match?.gender && !otherMatch) {
    return toReading(
      addWrittenParts({ ...BLANK_END, connectorId: match.connector.id, gender: match.gender }),
    );
  }

  // A missing End A and a missing End B each take a value of their own.
  const question: CellQuestion = name
    ? { ...createNameQuestion('end', name), endKey }
    : { id: endKey, kind: 'end', text: '', endKey };
  return {
    questions: [question],
    resolve(answers) {
      const end = answers[question.id]?.[endKey];
      return end ? addWrittenParts(end) : UNANSWERED;
    },
  };
}

/** As `describeEnd`, with the connector under its unique name. */
export function formatEndCell(end: CableEnd, catalog: Catalog): string {
  const ferrulesText = describeEnd({ ...end, kind: 'ferrule' }, catalog);
  if (end.kind === 'ferrule' || end.connectorId === null) return ferrulesText;
  const countPrefix = end.connectorCount > 1 ? `${end.connectorCount} × ` : '';
  const ferrulesSuffix = end.ferruleConductors === null ? '' : ` with ${ferrulesText}`;
  return countPrefix + getConnectorName(end.connectorId, end.gender, catalog) + ferrulesSuffix;
}
