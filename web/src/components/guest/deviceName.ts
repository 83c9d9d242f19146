import type { GuestDeviceData } from '@engawa/core/api/generated';
import type { TFunction } from 'i18next';

export function getDeviceName(t: TFunction, { browserName, systemName }: GuestDeviceData): string {
  const browser = browserName ?? t('guest.browsers.unknown');
  return systemName ? t('guest.browsers.name', { browser, system: systemName }) : browser;
}
