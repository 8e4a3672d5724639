import { renderTable } from '../parts/table';
import type { SectionRenderer } from '../section';

export const surveySection: SectionRenderer = {
  render: ({ data }) =>
    renderTable({
      columns: [{ title: 'Question', width: 1 }],
      rows: data.surveyAnswers.map((answer) => ({ cells: [answer.question], note: answer.text })),
    }),
};
