/** Adds the panel's element beside the body, which is the phone's screen (see page.css). */
export function createPanelContainer(): HTMLElement {
  const container = document.createElement("aside")
  container.className = "control-panel"
  container.ariaLabel = "Phone simulator"
  document.documentElement.append(container)

  // An open Modal traps focus with a listener on the document, which would disable the panel.
  window.addEventListener(
    "focus",
    (event) => {
      if (event.target instanceof Node && container.contains(event.target)) event.stopPropagation()
    },
    { capture: true }
  )
  return container
}
