import type { Locator } from "@playwright/test"

import { expect } from "../support/fixtures"

const MIN_TARGET_SIZE = 48
const CONTROL_ROLES = ["button", "checkbox", "radio", "switch", "textbox"] as const

// A Pressable is focusable, so one without a role matches too.
const CONTROL_SELECTOR =
  ":is([tabindex='0'], button, input, textarea, [role=button], [aria-checked])" +
  ":not([role=dialog], [role=none], [aria-hidden=true], [aria-hidden=true] *)"

function describeControls(controls: Locator) {
  return controls.evaluateAll((elements: HTMLElement[]) =>
    elements.map((element) => {
      // A press anywhere in a TextField's frame focuses its input.
      const frame =
        element.matches("input, textarea") && element.closest<HTMLElement>("[tabindex='-1']")
      const { offsetWidth: width, offsetHeight: height } = frame || element
      return {
        description: element.ariaLabel || element.innerText || element.outerHTML,
        width,
        height,
      }
    })
  )
}

/** Checks the role, the accessible name and the touch target of each control in `container`. */
export async function expectAccessibleControls(container: Locator): Promise<void> {
  const controls = container.locator(CONTROL_SELECTOR).filter({ visible: true })
  await expect(controls.first()).toBeVisible()
  const namedControls = CONTROL_ROLES.map((role) =>
    container.getByRole(role, { name: /\S/ })
  ).reduce((union, locator) => union.or(locator))

  const allControls = await describeControls(controls)

  expect
    .soft(await describeControls(controls.and(namedControls)), "controls with a role and a name")
    .toEqual(allControls)
  expect
    .soft(
      allControls.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE),
      `controls smaller than ${MIN_TARGET_SIZE} dp`
    )
    .toEqual([])
}
