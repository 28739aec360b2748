import "./controlPanel.css"

import type { ReactElement } from "react"

import { CodesCard } from "./CodesCard"
import { DeviceCard } from "./DeviceCard"
import { FaultsCard } from "./FaultsCard"
import { PhoneCard } from "./PhoneCard"
import { SupportCard } from "./SupportCard"
import { TagsCard } from "./TagsCard"
import { TimeCard } from "./TimeCard"
import { PACKAGES } from "../simulator/appCatalog"
import { useSimulatorContext } from "../simulator/simulatorContext"

export function ControlPanel(): ReactElement {
  const { simulator } = useSimulatorContext()

  async function reinstallApp(): Promise<void> {
    await simulator.resetPhone()
    await simulator.launchApp(PACKAGES.blockerTags)
  }

  return (
    <>
      <header>
        <hgroup>
          <h1>Phone simulator</h1>
          <p>The real app on a simulated Android. Both buttons erase the phone first.</p>
        </hgroup>
        <div className="button-row">
          <button onClick={reinstallApp}>Fresh install</button>
          <button className="primary" onClick={() => simulator.loadSampleData()}>
            Load sample data
          </button>
        </div>
      </header>
      <div className="panel-columns">
        <div>
          <PhoneCard />
          <TagsCard />
          <CodesCard />
          <SupportCard />
        </div>
        <div>
          <TimeCard />
          <DeviceCard />
          <FaultsCard />
        </div>
      </div>
    </>
  )
}
