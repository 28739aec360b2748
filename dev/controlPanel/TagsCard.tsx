import { ContactlessPaymentIcon } from "phosphor-react-native/src/icons/ContactlessPayment"
import type { ReactElement } from "react"

import { PanelCard } from "./PanelCard"
import { DESK_TAG } from "../simulator/sampleRecords"
import type { SimulatedTag } from "../simulator/simulatorApi"
import { useSimulatorContext, useStoredField } from "../simulator/simulatorContext"

interface SampleTag extends SimulatedTag {
  uid: string
  label: string
  description: string
}

const SAMPLE_TAGS: SampleTag[] = [
  { label: "Desk tag", description: "Sample data’s key", ...DESK_TAG },
  { label: "Blank tag", description: "144 bytes", uid: "04112233445501" },
  { label: "Tiny tag", description: "48 bytes", uid: "04112233445502", capacityBytes: 48 },
  { label: "Read-only tag", description: "Works by UID", uid: "04112233445503", isReadOnly: true },
  {
    label: "Unformatted tag",
    description: "No NDEF yet",
    uid: "04112233445504",
    isUnformatted: true,
  },
  {
    label: "Used tag",
    description: "Holds a web link",
    uid: "04112233445505",
    payload: "https://example.com/menu",
  },
  { label: "Random-UID tag", description: "Writable", uid: "08000006", hasRandomUid: true },
  {
    label: "Bank card",
    description: "Random UID, read-only",
    uid: "08000007",
    hasRandomUid: true,
    isReadOnly: true,
  },
]

export function TagsCard(): ReactElement {
  const { simulator } = useSimulatorContext()
  const tagPayloadsByUid = useStoredField("tagPayloadsByUid")

  return (
    <PanelCard title="NFC tags" hint="Click one to tap it on the phone.">
      <div className="tag-grid">
        {SAMPLE_TAGS.map(({ label, description, ...tag }) => {
          const writtenPayload: string | undefined = tagPayloadsByUid[tag.uid]
          const payload = writtenPayload ?? tag.payload
          return (
            <button key={label} onClick={() => simulator.tapTag({ ...tag, payload })}>
              <ContactlessPaymentIcon
                size={24}
                color="currentColor"
                weight={writtenPayload ? "fill" : "regular"}
              />
              <span>
                {label}
                <small>{writtenPayload ? "Written by the app" : description}</small>
              </span>
            </button>
          )
        })}
      </div>
    </PanelCard>
  )
}
