import 'intl-pluralrules';
import type { Language } from '@varanda/api';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

/** The device's language, read once at launch. */
export const language: Language = getLocales()[0]?.languageCode === 'pt' ? 'pt' : 'en';
export const localeTag = language === 'pt' ? 'pt-BR' : 'en-GB';

/** Key -> [English, Portuguese]. A plural has the keys `<key>_one` and `<key>_other`. */
export type Catalog = Record<string, readonly [string, string]>;
type MessageKey<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;
type Translate<Key> = (key: MessageKey<Key>, values?: Record<string, string | number>) => string;

/** Returns a translate function whose keys are those of `catalog`. */
export function defineMessages<const Messages extends Catalog>(
  catalog: Messages,
): Translate<keyof Messages & string> {
  const translation: Record<string, string> = {};
  for (const [key, [english, portuguese]] of Object.entries(catalog)) {
    const text = language === 'pt' ? portuguese : english;
    translation[key] = text;
    // CLDR gives Portuguese a singular for 0 and a separate form for millions; usage has neither.
    for (const form of ['_zero', '_many']) translation[key.replace(/_other$/, form)] = text;
  }
  const instance = createInstance({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return (key, values) => instance.t(key, { count: values?.count as number, replace: values });
}
