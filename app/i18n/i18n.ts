// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules"

import { createInstance } from "i18next"

import { en } from "./en"

export const i18n = createInstance()

void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // No output is HTML.
  interpolation: { escapeValue: false },
})
