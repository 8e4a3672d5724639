import { difference } from 'es-toolkit';
import type { Photo } from '@/lib/photos/photo';
import { groupPhotosByRoom } from '@/lib/photos/roomGroups';
import { buildSurvey, listSurveyPhotos } from '@/lib/survey/survey';
import { formatDate } from '@/lib/text/dates';
import { formatCount, joinDetails } from '@/lib/text/phrases';
import { html } from '../html';
import { renderPhotoGrid } from '../parts/photos';
import type { PhotoFigure } from '../parts/photos';
import { renderDetails, renderSubsection, renderParagraphs } from '../parts/text';
import type { ReportContext, SectionRenderer } from '../section';
import { listOwnerPhotos } from './survey/actionTables';

/** Repeats the room, whose heading may be on an earlier page. */
function toFigure({ localUri, caption, takenAt }: Photo, roomName: string | null): PhotoFigure {
  const details = joinDetails(roomName, `Added ${formatDate(takenAt)}`);
  return {
    fileName: localUri,
    caption: html`<b>${caption}</b>${renderDetails(details)}`,
  };
}

function listPhotosPrintedBySurvey({ data, options }: ReportContext): readonly Photo[] {
  if (!options.sectionKeys.includes('survey')) return [];
  return options.surveyOwner
    ? listOwnerPhotos(buildSurvey(data), options.surveyOwner)
    : listSurveyPhotos(data);
}

export const photosSection: SectionRenderer = {
  render(context) {
    const { data } = context;
    const surveyPhotos = listPhotosPrintedBySurvey(context);
    const groups = groupPhotosByRoom(difference(data.photos, surveyPhotos), data.rooms);
    const hasRooms = groups.some(({ roomId }) => roomId);
    return [
      surveyPhotos.length > 0 &&
        renderParagraphs(
          `See Site survey for ${formatCount(surveyPhotos.length, 'photo')} of the site and its rooms.`,
        ),
      groups.map(({ roomId, name, photos }) => {
        const grid = renderPhotoGrid(photos.map((photo) => toFigure(photo, roomId ? name : null)));
        const title = roomId ? name : 'Other photos';
        const detail = formatCount(photos.length, 'photo');
        return hasRooms ? renderSubsection({ title, detail }, grid) : grid;
      }),
    ];
  },
};
