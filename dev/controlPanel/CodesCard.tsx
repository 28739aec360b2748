import { type ChangeEvent, type ReactElement, useState } from "react"

import { decodeQrImage } from "./decodeQrImage"
import { PanelCard } from "./PanelCard"
import { KITCHEN_CODE } from "../simulator/sampleRecords"
import { useSimulatorContext, useStoredField } from "../simulator/simulatorContext"

export function CodesCard(): ReactElement {
  const { phone, simulator } = useSimulatorContext()
  const sharedItems = useStoredField("sharedItems")
  const [typedText, setTypedText] = useState("https://example.com/any-code")
  const [problem, setProblem] = useState<string | null>(null)
  const imageUrls = sharedItems.flatMap((item) =>
    item.type === "sharedText" ? [] : [`data:image/png;base64,${item.pngBase64}`]
  )

  async function showText(text: string): Promise<void> {
    const isCameraOn = Boolean(phone.process?.context.codeListeners.size)
    setProblem(isCameraOn ? null : "The camera is off. Open a scanner in the app first.")
    await simulator.showQrCode(text)
  }

  async function showImage(image: Blob): Promise<void> {
    const text = await decodeQrImage(image).catch(() => null)
    if (text === null) setProblem("That file is not an image of a QR code.")
    else await showText(text)
  }

  async function showChosenFile({ target }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const file = target.files?.item(0)
    // Choosing the same file again must fire another change event.
    target.value = ""
    if (file) await showImage(file)
  }

  return (
    <PanelCard title="QR codes" hint="Show one to the camera while a scanner is open.">
      <div className="button-row">
        <input
          aria-label="Code text"
          value={typedText}
          onChange={(event) => setTypedText(event.target.value)}
        />
        <button className="compact" disabled={typedText === ""} onClick={() => showText(typedText)}>
          Show text
        </button>
      </div>
      <div className="button-row">
        <button onClick={() => showText(KITCHEN_CODE)}>Show Kitchen code</button>
        <label className="button">
          Show an image file
          <input type="file" accept="image/*" onChange={showChosenFile} />
        </label>
      </div>
      {imageUrls.map((imageUrl, index) => (
        <div key={index} className="button-row">
          <img src={imageUrl} alt={`Saved image ${index + 1}`} />
          <button onClick={async () => showImage(await (await fetch(imageUrl)).blob())}>
            Show saved image
          </button>
          <a className="button compact" href={imageUrl} download="blocker-tags-code.png">
            Download
          </a>
        </div>
      ))}
      {problem && <p role="alert">{problem}</p>}
    </PanelCard>
  )
}
