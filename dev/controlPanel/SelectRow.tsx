import type { ReactElement } from "react"

interface SelectRowProps<Value extends string> {
  label: string
  value: Value
  labelsByValue: Record<Value, string>
  onSelect: (value: Value) => void
}

export function SelectRow<Value extends string>(props: SelectRowProps<Value>): ReactElement {
  return (
    <label className="switch-row">
      {props.label}
      <select value={props.value} onChange={(event) => props.onSelect(event.target.value as Value)}>
        {Object.entries<string>(props.labelsByValue).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </label>
  )
}
