import { renderPhotoGrid } from '../parts/photos';
import type { SectionRenderer } from '../section';

export const photosSection: SectionRenderer = {
  render: ({ data }) =>
    renderPhotoGrid(data.photos.map(({ localUri, caption }) => ({ fileName: localUri, caption }))),
};
