import { unescape } from 'es-toolkit';
import { assert, property, string } from 'fast-check';
import { getPageLayout } from '@/lib/pdf/pageLayout';
import { buildEngineCss, renderDocument } from '@/lib/report/document';
import { html, trustMarkup } from '@/lib/report/html';
import { countPhotos, embedPhotos, renderPhotoGrid } from '@/lib/report/parts/photos';

test('any text is escaped without loss', () => {
  assert(
    property(string(), (text) => {
      const { markup } = html`${text}`;
      expect(markup).not.toMatch(/[<>"']/);
      expect(unescape(markup)).toBe(text);
    }),
  );
});

test('nested markup is escaped only once', () => {
  expect(html`<p>${[html`<b>${'d&b'}</b>`, '<']}</p>`.markup).toBe('<p><b>d&amp;b</b>&lt;</p>');
});

test('empty values print nothing, but 0 prints', () => {
  expect(html`${null}${undefined}${false}${0}`.markup).toBe('0');
});

test('a document holds each definition once', () => {
  const drawing = trustMarkup('<use/>', ['<symbol/>']);
  const markup = renderDocument([html`<p>${drawing}${drawing}</p>`, drawing], '');
  expect(markup.match(/<symbol/g)).toHaveLength(1);
  expect(markup.match(/<use/g)).toHaveLength(3);
});

test('a document allows only inline styles and data images', () => {
  expect(unescape(renderDocument([], ''))).toContain(
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:",
  );
});

test.each([
  ['letter', '36pt 36pt 54pt 36pt'],
  ['a4', '34pt 34pt 52pt 34pt'],
])('only Chromium gets an @page rule for %s', (paper, margins) => {
  expect(buildEngineCss('chromium', getPageLayout(paper))).toContain(
    `@page { margin: ${margins}; }`,
  );
  expect(buildEngineCss('webkit', getPageLayout(paper))).not.toContain('@page');
});

test('a caption cannot name a file to embed', async () => {
  const [row] = renderPhotoGrid([
    { fileName: 'a&b.jpg', caption: '<slot name="other.jpg"></slot>' },
  ]);
  const loadPhoto = jest.fn(async () => null);
  await embedPhotos(row, loadPhoto);
  expect(countPhotos(row)).toBe(1);
  expect(loadPhoto.mock.calls).toEqual([['a&b.jpg']]);
});
