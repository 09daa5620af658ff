import { buildAttachment } from '../../../test/builders';
import { buildPdfHtml } from './pdfHtml';

it("has one image per page, with the attachment's token", () => {
  const html = buildPdfHtml(buildAttachment({ id: 'm1', page_count: 2 }));

  expect(html.match(/src="[^"]+"/g)).toEqual([
    'src="https://api.example.com/media/m1/pages/1?token=signed"',
    'src="https://api.example.com/media/m1/pages/2?token=signed"',
  ]);
});

it.each(['name', 'url'])('escapes markup in the %s', field => {
  const html = buildPdfHtml(buildAttachment({ page_count: 1, [field]: '"></title><b>' }));

  expect(html).toContain('&#34;&#62;&#60;/title&#62;&#60;b&#62;');
  expect(html).not.toContain('<b>');
});
