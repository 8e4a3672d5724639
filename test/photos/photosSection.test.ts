import { randomUUID } from 'node:crypto';
import { buildSampleJob } from '@/dev/samples/jobs';
import { renderSectionText } from '../support/reportText';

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

test("prints every photo beside a survey limited to one owner's actions", () => {
  const options = { ...WITH_SURVEY, surveyOwner: 'electrician' };
  expect(renderSectionText('photos', church, options)).toBe(renderSectionText('photos', church));
});

test('prints markup in a caption as text', () => {
  const caption = '<b>Gap</b> < 5 mm & façade';
  const data = { ...church, photos: [{ ...church.photos[0], caption }] };
  expect(renderSectionText('photos', data)).toContain(caption);
});
