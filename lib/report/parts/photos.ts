import { chunk, unescape } from 'es-toolkit';
import { html, trustMarkup } from '../html';
import type { Content, Html } from '../html';

export interface PhotoFigure {
  /** The photo's name in the file store. */
  fileName: string;
  caption: Content;
}

/** Returns a `data:` URI, or null when the image cannot be read. */
export type LoadImage = (fileName: string) => Promise<string | null>;

// Users' text cannot imitate a slot, because its angle brackets are escaped.
const PHOTO_SLOT = /<slot name="([^"]*)"><\/slot>/g;

function renderFigure({ fileName, caption }: PhotoFigure): Html {
  const slot = html`<slot name="${fileName}"></slot>`;
  return html`<figure>
    <div class="photo">${slot}</div>
    <figcaption>${caption}</figcaption>
  </figure>`;
}

/** Pairs of uncropped photos. They only name their files until `embedPhotos` loads them. */
export function renderPhotoGrid(figures: readonly PhotoFigure[]): Html[] {
  return chunk(figures, 2).map(
    (pair) => html`<div class="photo-row">${pair.map(renderFigure)}</div>`,
  );
}

export function countPhotos({ markup }: Html): number {
  return markup.match(PHOTO_SLOT)?.length ?? 0;
}

/** Replaces each photo that `block` names with its image, or with a placeholder. */
export async function embedPhotos(block: Html, loadPhoto: LoadImage): Promise<Html> {
  let { markup } = block;
  for (const [slot, fileName = ''] of block.markup.matchAll(PHOTO_SLOT)) {
    const dataUri = await loadPhoto(unescape(fileName));
    const image = dataUri ? html`<img src="${dataUri}" />` : html`<span>Photo missing</span>`;
    markup = markup.replace(slot, () => image.markup);
  }
  return trustMarkup(markup, block.definitions);
}
