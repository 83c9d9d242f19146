import type { FileChooser, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

type Files = Parameters<FileChooser['setFiles']>[0];

/** Clicks the button `name`, and answers the file dialog that it opens. */
export async function chooseFiles(page: Page, name: string, files: Files): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name }).click(),
  ]);
  await fileChooser.setFiles(files);
}

export function attachOnWeb(page: Page, t: TFunction, files: Files): Promise<void> {
  return chooseFiles(page, t('media.attach'), files);
}

export async function attachInApp(app: Page, t: TFunction, files: Files): Promise<void> {
  await app.getByRole('button', { name: t('media.attach') }).click();
  await chooseFiles(app, t('media.source.library'), files);
}
