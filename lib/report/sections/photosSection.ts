import { difference } from 'es-toolkit';
import type { Photo } from '@/lib/photos/photo';
import { groupPhotosByRoom } from '@/lib/photos/roomGroups';
import { listSurveyPhotos } from '@/lib/survey/survey';
import { formatDate } from '@/lib/text/dates';
import { formatCount } from '@/lib/text/phrases';
import { html } from '../html';
import { renderPhotoGrid } from '../parts/photos';
import type { PhotoFigure } from '../parts/photos';
import { renderDetails, renderHeading, renderProse } from '../parts/text';
import type { SectionRenderer } from '../section';

function toFigure({ localUri, caption, takenAt }: Photo): PhotoFigure {
  return {
    fileName: localUri,
    caption: html`<b>${caption}</b>${renderDetails(`Added ${formatDate(takenAt)}`)}`,
  };
}

export const photosSection: SectionRenderer = {
  render({ data, options }) {
    // A survey that is limited to one owner's actions leaves out the rooms and their photos.
    const hasFullSurvey = options.sectionKeys.includes('survey') && !options.surveyOwner;
    const surveyPhotos = hasFullSurvey ? listSurveyPhotos(data) : [];
    const groups = groupPhotosByRoom(difference(data.photos, surveyPhotos), data.rooms);
    const hasRooms = groups.some(({ roomId }) => roomId);
    return [
      surveyPhotos.length > 0 &&
        renderProse(
          `See Site survey for ${formatCount(surveyPhotos.length, 'photo')} of the site and its rooms.`,
        ),
      groups.map(({ roomId, name, photos }) => [
        hasRooms &&
          renderHeading(roomId ? name : 'Other photos', formatCount(photos.length, 'photo')),
        renderPhotoGrid(photos.map(toFigure)),
      ]),
    ];
  },
};
