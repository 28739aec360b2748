import type { ReactElement } from "react"

import { HOUR_MS, MINUTE_MS } from "core/time/durations"

import { PanelCard } from "./PanelCard"
import { SelectRow } from "./SelectRow"
import { SwitchRow } from "../phoneScreen/SwitchRow"
import { useFormattedNow, useSimulatorContext, useStoredField } from "../simulator/simulatorContext"

const MINUTES_BY_LABEL = { "1 min": 1, "5 min": 5, "1 hour": 60, "1 day": 1440 }
const CLOCK_CHANGE_MS = 3 * HOUR_MS

const TIME_ZONE_IDS = [
  "America/Los_Angeles",
  "America/New_York",
  "UTC",
  "Europe/Berlin",
  "Asia/Kolkata",
  "Asia/Tokyo",
  "Pacific/Auckland",
]

export function TimeCard(): ReactElement {
  const { phone, simulator } = useSimulatorContext()
  const clock = useStoredField("clock")
  const traits = useStoredField("traits")
  const time = useFormattedNow({ timeStyle: "medium" })
  const date = useFormattedNow({ dateStyle: "full" })
  const zoneLabels = Object.fromEntries([...TIME_ZONE_IDS, clock.timeZoneId].map((id) => [id, id]))

  function shiftWallClock(shiftMs: number): Promise<void> {
    return simulator.setClock(new Date(phone.clock.getNow() + shiftMs).toISOString())
  }

  return (
    <PanelCard title="Time">
      <p className="panel-clock">
        <strong>{time}</strong> {date}
      </p>
      <div className="button-row">
        {Object.entries(MINUTES_BY_LABEL).map(([label, minutes]) => (
          <button key={label} onClick={() => simulator.advanceTime(minutes * MINUTE_MS)}>
            + {label}
          </button>
        ))}
      </div>
      <div className="button-row">
        <button onClick={() => shiftWallClock(-CLOCK_CHANGE_MS)}>Set clock back 3 h</button>
        <button onClick={() => shiftWallClock(CLOCK_CHANGE_MS)}>Set clock ahead 3 h</button>
      </div>
      <SelectRow
        label="Time zone"
        value={clock.timeZoneId}
        labelsByValue={zoneLabels}
        onSelect={simulator.setTimeZone}
      />
      <SwitchRow
        label="Clock runs by itself"
        isOn={!clock.isFrozen}
        setOn={(isOn) => phone.clock.setFrozen(!isOn)}
      />
      <SwitchRow
        label="24-hour format"
        isOn={traits.is24Hour}
        setOn={(is24Hour) => phone.setDeviceTraits({ is24Hour })}
      />
    </PanelCard>
  )
}
