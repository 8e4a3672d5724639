import { renderSectionText } from '../support/reportText';
import { addPhoto, ASBESTOS, createSurveyJob } from './fixtures';

const renderSurvey = (answersByArea, options) =>
  renderSectionText('survey', createSurveyJob(answersByArea).data, options);

test('an empty survey says Not started', () => {
  expect(renderSurvey({ Hall: {} })).toContain('Not started');
});

test('it states its depth, and that it is visual only', () => {
  expect(renderSurvey({ Hall: { [ASBESTOS]: 'no' } })).toMatch(
    /Quick survey\..*visual survey only/,
  );
});

test('the summary, actions, site, comparison and rooms print in that order', () => {
  const text = renderSurvey({
    Site: { 'access.photos_allowed': 'yes' },
    Hall: { [ASBESTOS]: 'yes' },
    Lobby: {},
  });

  expect(text).toMatch(
    /Stop work: Hall.*Not visited Lobby.*Actions.*Site 1 of 4.*Rooms compared.*Hall 1 of 16.*Lobby Not checked/,
  );
});

test('a gap prints as Not checked', () => {
  expect(renderSurvey({ Hall: { [ASBESTOS]: 'no' } })).toContain('(a plenum)? Not checked');
});

test('a measurement that does not parse prints as Not checked, with what was typed', () => {
  expect(renderSurvey({ Hall: { 'mounting.room_length': '18ish' } })).toContain(
    'back wall Not checked Typed as “18ish”',
  );
});

test('asbestos marked N/A is listed in the summary', () => {
  expect(renderSurvey({ Hall: { [ASBESTOS]: 'na' }, Lobby: {} })).toContain(
    'Safety: Is asbestos known or suspected here or on our cable route? N/A: Hall Not checked: Lobby',
  );
});

test('a hidden answer prints neither its note nor its photos', () => {
  const job = createSurveyJob({
    Hall: { 'mounting.wall_type': 'masonry', 'mounting.wall_backing': ['no', 'Hollow'] },
  });
  addPhoto(job, 'Hall', { questionId: 'mounting.wall_backing' });

  expect(renderSectionText('survey', job.data)).not.toMatch(/backing|Hollow|Photo/);
});

test('a copied answer says that it is not confirmed', () => {
  const job = createSurveyJob({ Hall: { 'mounting.room_length': '18' } });
  job.data.surveyAnswers[0].copied = true;

  expect(renderSectionText('survey', job.data)).toContain('18 m Copied, not confirmed');
});

test('photos are numbered across rooms, and each answer names its own', () => {
  const job = createSurveyJob({ Hall: {}, Lobby: { 'network.free_ports': '2' } });
  addPhoto(job, 'Lobby', { questionId: 'network.free_ports', caption: 'Outlets' });
  addPhoto(job, 'Hall', { subject: 'floor', caption: 'Floor' });

  expect(renderSectionText('survey', job.data)).toMatch(
    /Photo 1\. Hall · Floor.*AV position\? 2 Photo 2.*Photo 2\. Lobby · Outlets/,
  );
});

describe('limited to the electrician', () => {
  const text = renderSurvey(
    {
      Site: { 'power.off_after_hours': 'yes' },
      Hall: { [ASBESTOS]: 'yes', 'network.free_ports': '0' },
    },
    { surveyOwner: 'electrician' },
  );

  test('it has that owner’s actions and no other owner’s', () => {
    expect(text).toContain('Provide an always-on supply');
    expect(text).not.toContain('Install data outlets');
  });

  test('it still has the client’s stop-work item', () => {
    expect(text).toContain('Stop work: Hall. Do not disturb.');
  });
});
