/** Sets the phone's date, which takes the app out of the front for a moment. */
export async function setClock(app, isoTime) {
  await app.page.evaluate((at) => globalThis.phone.setDate(at), Date.parse(isoTime));
  await app.leaveFor(0);
}

/** The alarms that the phone's system holds, and the notifications that it shows. */
export const tray = (app) =>
  app.page.evaluate(() => globalThis.phone.notifications.tray.getState());
