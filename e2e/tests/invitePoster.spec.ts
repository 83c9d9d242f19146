import { LANGUAGES, NATIVE_LANGUAGE_NAMES } from '@engawa/core/i18n/languages';
import { createGroup, getInvite } from '@engawa/test-support/clients';
import type { Page } from '@playwright/test';

import { openChat, pressButton } from '../support/appNavigation';
import { expect, test } from '../support/fixtures';
import { decodeQrCode } from '../support/qrCode';

const LONGEST_NAME = '川沿い公民館で土曜日に囲碁と将棋を楽しむ初心者の会'.repeat(2);

/** The preview opens the document in a new tab in place of the system's print dialog. */
async function openPrintedPage(app: Page): Promise<Page> {
  const [page] = await Promise.all([app.waitForEvent('popup'), pressButton(app, 'Print')]);
  await page.waitForLoadState();
  return page;
}

function listTruncatedTexts(page: Page): Promise<(string | null)[]> {
  return page.locator('p').evaluateAll((paragraphs) =>
    paragraphs
      .filter((paragraph) => {
        const lineHeight = parseFloat(getComputedStyle(paragraph).lineHeight);
        return paragraph.scrollHeight - paragraph.clientHeight > lineHeight / 2;
      })
      .map((paragraph) => paragraph.textContent),
  );
}

test('the poster of a 50-character name is one scannable A4 page in every language', async ({
  openApp,
  server,
}) => {
  const creator = await createGroup(server, { name: LONGEST_NAME, description: 'Every Saturday' });
  const { url } = await getInvite(creator);
  const app = await openApp(creator.email);
  await openChat(app, LONGEST_NAME);
  await pressButton(app, 'Invite people');
  await pressButton(app, 'Poster');

  for (const language of LANGUAGES) {
    await app.getByRole('radio', { name: NATIVE_LANGUAGE_NAMES[language] }).click();
    const poster = await openPrintedPage(app);
    const pdfSource = (await poster.pdf({ preferCSSPageSize: true })).toString('latin1');

    expect(pdfSource.match(/\/MediaBox \[.*\]/g), language).toEqual([
      expect.stringMatching(/0 0 59[45]\.\d+ 84[12]\.\d+/),
    ]);
    expect(await listTruncatedTexts(poster), language).toEqual([]);
    expect(await decodeQrCode(poster), language).toBe(url);
    await poster.close();
  }
});
