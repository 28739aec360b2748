import type { ReactElement } from "react"

export interface SwitchRowProps {
  label: string
  isOn: boolean
  isDisabled?: boolean
  setOn: (isOn: boolean) => void
}

export function SwitchRow({ label, isOn, isDisabled, setOn }: SwitchRowProps): ReactElement {
  return (
    <label className="switch-row">
      {label}
      <input
        type="checkbox"
        role="switch"
        className="switch"
        checked={isOn}
        disabled={isDisabled}
        onChange={() => setOn(!isOn)}
      />
    </label>
  )
}
