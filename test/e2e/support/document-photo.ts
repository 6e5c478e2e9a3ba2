/** Renders `html` on a sheet of paper with perspective, rotation and a shadow. Returns a PNG. */
export async function renderDocumentPhoto(browser, html) {
  const tab = await browser.newPage({ viewport: { width: 900, height: 1200 } });
  await tab.setContent(`
    <body style="margin: 0; background: #4a3526">
      <div style="box-sizing: border-box; width: 620px; height: 860px; margin: 150px auto; padding: 60px;
        background: #f1ebdd; color: #222; font: 32px/1.5 sans-serif;
        transform: perspective(1500px) rotateX(18deg) rotateZ(5deg)">${html}</div>
      <div style="position: fixed; inset: 0;
        background: linear-gradient(100deg, transparent 42%, rgb(0 0 0 / 0.45) 58%)"></div>
    </body>`);
  return tab.screenshot().finally(() => tab.close());
}
