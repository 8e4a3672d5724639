import { html } from './html';
import type { Content, Html } from './html';

interface LeadingBlock {
  leading: Html;
}

/** The top-level pieces of a section. Arrays may nest, and empty values are skipped. */
export type Blocks = Html | LeadingBlock | null | undefined | false | '' | readonly Blocks[];

/** Keeps a heading on the same page as the block after it. It is left out if no block follows. */
export function keepWithNext(leading: Html): LeadingBlock {
  return { leading };
}

function listBlocks(blocks: Blocks): (Html | LeadingBlock)[] {
  if (!blocks) return [];
  return 'length' in blocks ? blocks.flatMap(listBlocks) : [blocks];
}

/** WebKit ignores `break-after: avoid`, so headings share one unbreakable box with their block. */
export function flattenBlocks(blocks: Blocks): Html[] {
  const flattened: Html[] = [];
  let headings: Html[] = [];
  for (const block of listBlocks(blocks)) {
    if ('leading' in block) {
      headings.push(block.leading);
    } else {
      flattened.push(
        headings.length > 0 ? html`<div class="keep-together">${headings}${block}</div>` : block,
      );
      headings = [];
    }
  }
  return flattened;
}

/** Appends `trailing`, such as a total, so that it never starts a page of its own. */
export function keepWithPrevious(blocks: Blocks, trailing: Content): Html[] {
  const flattened = flattenBlocks(blocks);
  return [
    ...flattened.slice(0, -1),
    html`<div class="keep-together">${flattened.at(-1)}${trailing}</div>`,
  ];
}
