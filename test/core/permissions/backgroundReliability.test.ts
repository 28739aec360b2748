import { findAutostartVendor, isBackgroundReliable } from "core/permissions/backgroundReliability"

const RELIABLE_STATUS = {
  exactAlarm: true,
  batteryExemption: false,
  isBackgroundRestricted: false,
  isTagIntentAllowed: true,
}

it.each([
  ["Xiaomi", "xiaomi"],
  ["HONOR", "huawei"],
  ["OnePlus", "oppo"],
  ["TECNO MOBILE LIMITED", "other"],
  ["Google", undefined],
  ["", undefined],
])("maps the manufacturer %j to the autostart vendor %s", (manufacturer, expectedVendor) => {
  expect(findAutostartVendor(manufacturer)).toBe(expectedVendor)
})

it("is reliable with exact alarms and no battery exemption", () => {
  expect(isBackgroundReliable(RELIABLE_STATUS)).toBe(true)
})

it.each([{ exactAlarm: false }, { isBackgroundRestricted: true }, { isTagIntentAllowed: false }])(
  "is not reliable with %j",
  (overrides) => {
    expect(isBackgroundReliable({ ...RELIABLE_STATUS, ...overrides })).toBe(false)
  }
)
