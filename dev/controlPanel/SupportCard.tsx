import { type ReactElement, useState } from "react"

import { PanelCard } from "./PanelCard"
import { issueTestRefillCode } from "../signing/testRefillKey"
import { useSimulatorContext, useStoredField } from "../simulator/simulatorContext"

const LISTED_EVENT_COUNT = 5

export function SupportCard(): ReactElement {
  const { simulator } = useSimulatorContext()
  const [refillCode, setRefillCode] = useState<string | null>(null)
  const events = useStoredField("statsRequests").flatMap((request) => request.events)
  const sharedText = useStoredField("sharedItems").findLast((item) => item.type === "sharedText")
  const destination = import.meta.env.HAS_SERVER ? "the server" : "the logging stand-in"

  async function issueCode(): Promise<void> {
    setRefillCode(issueTestRefillCode(await simulator.getInstallId()))
  }

  return (
    <>
      <PanelCard title="Support" hint="Signs with the test key, for this install.">
        {sharedText && <code>Shared from the app: {sharedText.text}</code>}
        <button onClick={issueCode}>Issue a refill code</button>
        {refillCode && (
          <>
            <code>{refillCode}</code>
            <div className="button-row">
              <button onClick={() => navigator.clipboard.writeText(refillCode)}>Copy</button>
              <button onClick={() => simulator.showQrCode(refillCode)}>Show as QR code</button>
            </div>
          </>
        )}
      </PanelCard>
      <PanelCard title="Statistics" hint={`Events sent to ${destination}: ${events.length}`}>
        {events.slice(-LISTED_EVENT_COUNT).map(({ eventName, timestamp }, index) => (
          <code key={index}>
            {timestamp} {eventName}
          </code>
        ))}
      </PanelCard>
    </>
  )
}
