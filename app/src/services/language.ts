import { i18n, languageOf, type Language } from '@vanclerk/core';
import type { Device } from './device';

const storeOf = (device: Device) => device.openStore('device');

/** Until a member says otherwise, the app speaks what it last spoke here, or what the device does. */
export async function restoreLanguage(device: Device): Promise<void> {
  const remembered = await storeOf(device)
    .getItem('language')
    .catch(() => null);
  await i18n.changeLanguage(languageOf(remembered ?? device.locale));
}

export function speak(device: Device, language: Language): void {
  void i18n.changeLanguage(language);
  storeOf(device)
    .setItem('language', language)
    .catch(() => {});
}
