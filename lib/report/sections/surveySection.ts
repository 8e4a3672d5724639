import { listAreaPhotos } from '@/lib/survey/area';
import { buildSurvey } from '@/lib/survey/survey';
import { OWNERS } from '@/lib/survey/wording';
import { renderNotice } from '../parts/text';
import type { SectionRenderer } from '../section';
import { listOwnerPhotos, renderActions } from './survey/actionTables';
import { renderArea } from './survey/areaAnswers';
import { numberPhotos, renderNumberedPhotos } from './survey/numberedPhotos';
import { renderMeasuredRoutes, renderRoomComparison } from './survey/roomTables';
import { renderSummary } from './survey/summary';

export const surveySection: SectionRenderer = {
  render({ data, options: { surveyOwner } }) {
    const survey = buildSurvey(data);
    if (!survey.isStarted) {
      return renderNotice({
        lead: 'Not started.',
        message: 'Nothing on this site has been checked, including asbestos.',
      });
    }

    const photos = surveyOwner
      ? listOwnerPhotos(survey, surveyOwner)
      : survey.areas.flatMap(listAreaPhotos);
    const context = { survey, unit: data.project.lengthUnit, photoNumbers: numberPhotos(photos) };
    if (surveyOwner) {
      return [
        renderSummary(context, surveyOwner),
        renderActions(context, [surveyOwner]),
        renderNumberedPhotos(context, photos),
      ];
    }
    return [
      renderSummary(context),
      renderActions(context, OWNERS),
      renderArea(context, survey.site),
      renderRoomComparison(context),
      renderMeasuredRoutes(data),
      survey.rooms.map((room) => renderArea(context, room)),
    ];
  },
};
