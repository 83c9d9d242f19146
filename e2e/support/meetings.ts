import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Sets a date (`2027-04-10`) or a time (`14:00`) in the meeting editor of the app's preview. */
export async function pickScheduleValue(
  app: Page,
  t: TFunction,
  field: `${'start' | 'end'}.${'date' | 'time'}`,
  value: string,
): Promise<void> {
  const label = t(`meetings.form.${field}`);
  const input = app.locator('input').and(app.getByLabel(label, { exact: true }));
  await app.getByRole('button', { name: label, exact: true }).click();
  await input.fill(value);
  await app.getByRole('button', { name: t('meetings.form.done'), exact: true }).click();
  await input.waitFor({ state: 'detached' });
}
