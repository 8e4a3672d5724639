import { renderProse } from '../parts/text';
import type { SectionRenderer } from '../section';

export const standardsSection: SectionRenderer = {
  render: ({ data }) => renderProse(data.standards[0]?.body),
};
