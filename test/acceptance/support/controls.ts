import type { Locator } from "@playwright/test"

/** A string `name` must match exactly. */
export function getButton(phone: Locator, name: string | RegExp): Locator {
  return phone.getByRole("button", { name, exact: true })
}

export async function pressButton(phone: Locator, name: string | RegExp): Promise<void> {
  await getButton(phone, name).click()
}

export function getHeading(phone: Locator, name: string): Locator {
  return phone.getByRole("heading", { name, exact: true })
}
