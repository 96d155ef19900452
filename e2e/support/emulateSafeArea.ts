/** Gives the page the insets of an iPhone of its height: a status bar alone, or a notch and a home bar. */
export async function emulateSafeArea(page) {
  const insets =
    page.viewportSize().height < 700 ? { top: 20, bottom: 0 } : { top: 47, bottom: 34 };
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
