import Config from "react-native-config"

import { readAppConfig } from "@/services/readAppConfig"

it("maps empty and absent values to null", () => {
  Object.assign(Config, { API_URL: "https://api.example.com", SENTRY_DSN: "" })
  expect(readAppConfig()).toEqual({
    versionName: "1.0.0",
    apiUrl: "https://api.example.com",
    sentryDsn: null,
    supportEmail: null,
    refillPublicKey: null,
  })
})
