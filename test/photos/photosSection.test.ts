import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import { buildSampleJob } from '@/dev/samples/jobs';
import { composeSection } from '@/lib/report/composeReport';
import { countPhotos } from '@/lib/report/parts/photos';
import { createReportContext, renderSectionText } from '../support/reportText';

const church = buildSampleJob('church', randomUUID);
const WITH_SURVEY = { sectionKeys: ['survey', 'photos'] };

test('groups photos by room, with those in no room last', () => {
  expect(renderSectionText('photos', church)).toMatch(
    /Main hall 2 photos .*Front wall.* Lobby 1 photo .* Other photos 1 photo Existing rack/,
  );
});

test('refers to the survey for the photos that it prints', () => {
  const text = renderSectionText('photos', church, WITH_SURVEY);
  expect(text).toContain('See Site survey for 3 photos');
  expect(text).toContain('Existing rack');
  expect(text).not.toContain('Front wall');
});

test.each([undefined, 'electrician', 'it'])(
  'prints each photo exactly once beside a survey whose owner filter is %s',
  (surveyOwner) => {
    const frontWall = church.photos.find(({ subject }) => subject === 'frontWall');
    const actionPhoto = {
      ...frontWall,
      id: 'action',
      subject: null,
      questionId: 'power.at_display',
      caption: 'Blank plate',
    };
    const data = { ...church, photos: [...church.photos, actionPhoto] };
    const context = createReportContext(data, { ...WITH_SURVEY, surveyOwner });
    const blocks = WITH_SURVEY.sectionKeys.flatMap((key) => composeSection(key, context));
    expect(sumBy(blocks, countPhotos)).toBe(data.photos.length);
  },
);

test('prints markup in a caption as text', () => {
  const caption = '<b>Gap</b> < 5 mm & façade';
  const data = { ...church, photos: [{ ...church.photos[0], caption }] };
  expect(renderSectionText('photos', data)).toContain(caption);
});
