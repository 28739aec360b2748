import type { Locator, Page } from "@playwright/test"

declare global {
  interface Window {
    /** The value of the prop `name` on the nearest enclosing component that sets it. */
    findReactProp: (element: Element, name: string) => unknown
  }
}

/** react-native-web drops the props that only Android uses, so tests read them from React's tree. */
export async function exposeReactProps(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.findReactProp = (element, name) => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"))
      let fiber = fiberKey && element[fiberKey]
      while (fiber && fiber.memoizedProps?.[name] === undefined) fiber = fiber.return
      return fiber?.memoizedProps[name]
    }
  })
}

/** Sends the accessibility action of a double tap in TalkBack. */
export async function activateWithScreenReader(target: Locator): Promise<void> {
  await exposeReactProps(target.page())
  await target.evaluate((element) => {
    const handleAction = window.findReactProp(element, "onAccessibilityAction")
    if (typeof handleAction !== "function") throw new Error("target has no onAccessibilityAction")
    handleAction({ nativeEvent: { actionName: "activate" } })
  })
}
