import { buildPdfPageUrl } from '../../api/mediaApi';
import type { Attachment } from '../../api/messageApi';
import { i18n } from '../../i18n';
import { colorsByScheme, spacing } from '../../theme';

/** The page posts the type of each image's event: `load` or `error`. */
const EVENT_SCRIPT = `
for (const type of ['load', 'error']) {
  document.addEventListener(type, ({ target }) => {
    if (target.tagName === 'IMG') ReactNativeWebView.postMessage(type);
  }, true);
}`;

// Until a page loads, `aspect-ratio` reserves A4, which keeps lazy loading to the nearby pages.
const STYLE_SHEET = `
body { margin: 0; background: ${colorsByScheme.dark.backdrop}; }
figure { margin: 0 ${spacing.sm}px; }
img { display: block; width: 100%; aspect-ratio: auto 210 / 297; border-radius: 4px;
  background: ${colorsByScheme.dark.surfaceRaised}; -webkit-touch-callout: none; }
figcaption { padding: ${spacing.sm}px 0 ${spacing.lg}px; color: ${colorsByScheme.dark.textMuted};
  font: 500 12px system-ui, sans-serif; text-align: center; }`;

/** Android's WebView cannot display a PDF, so the document is a column of the server's page images. */
export function buildPdfHtml(attachment: Attachment): string {
  const pageCount = attachment.page_count ?? 0;
  const pages = Array.from({ length: pageCount }, (_, index) => {
    const url = escapeHtml(buildPdfPageUrl(attachment, index + 1));
    const label = escapeHtml(i18n.t('media.viewer.page', { number: index + 1, count: pageCount }));
    return `<figure><img alt="" loading="lazy" src="${url}"><figcaption>${label}</figcaption></figure>`;
  });
  return `<!doctype html>
<html lang="${escapeHtml(i18n.language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=6">
<title>${escapeHtml(attachment.name)}</title>
<style>${STYLE_SHEET}</style>
<script>${EVENT_SCRIPT}</script>
</head>
<body>${pages.join('')}</body>
</html>`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}
