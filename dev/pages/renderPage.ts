/** Wraps `contentHtml` in a one-column page. All three arguments must be escaped already. */
export function renderPage(label: string, title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>${title}</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/styles/base.css" />
    <link rel="stylesheet" href="/styles/page.css" />
  </head>
  <body>
    <main>
      <p class="label">${label}</p>
      <h1>${title}</h1>
      ${contentHtml}
    </main>
  </body>
</html>`;
}
