import { type ReactElement, useState } from "react"
import { Modal } from "react-native"

import type { TimePickerProps } from "@/runtime/services"

export function TimePickerDialog(props: TimePickerProps): ReactElement {
  const [time, setTime] = useState(props.initialTime)

  return (
    <Modal transparent onRequestClose={props.onCancel}>
      <div className="system-scrim">
        <div className="system-dialog">
          <label className="time-field">
            Select time
            <input type="time" value={time} onChange={(event) => setTime(event.target.value)} />
          </label>
          <div className="dialog-actions">
            <button onClick={props.onCancel}>Cancel</button>
            <button disabled={time === ""} onClick={() => props.onConfirm(time)}>
              OK
            </button>
          </div>
        </div>
      </div>
    </Modal>
  )
}
