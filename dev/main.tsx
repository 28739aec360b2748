import "./fonts.css"
import "./page.css"

import { createNavigationContainerRef } from "@react-navigation/native"
import initializeSqlite from "@sqlite.org/sqlite-wasm"
import { createRoot } from "react-dom/client"

import type { RouteParameters } from "@/navigators/routes"
import { createAppRuntime } from "@/runtime/createAppRuntime"

import { ControlPanel } from "./controlPanel/ControlPanel"
import { createPanelContainer } from "./controlPanel/panelContainer"
import { PhoneScreen } from "./phoneScreen/PhoneScreen"
import { startAlarmTimer } from "./simulator/alarms"
import { PACKAGES } from "./simulator/appCatalog"
import { type AppProcess, ProcessContext } from "./simulator/appProcess"
import { createSimulator } from "./simulator/createSimulator"
import { loadStoredState, persistChanges } from "./simulator/persistence"
import { Phone } from "./simulator/phone"
import { SimulatorContext } from "./simulator/simulatorContext"
import { createServices } from "./standIns/createServices"
import { createUiServices } from "./standIns/createUiServices"

// sqlite-wasm warns that OPFS, which is not used, is missing, and about errors that it also throws.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: () => undefined } })
const sqlite = await initializeSqlite()

function createProcess(phone: Phone): AppProcess {
  const context = new ProcessContext()
  return {
    context,
    runtime: createAppRuntime(createServices(sqlite, phone, context)),
    uiServices: createUiServices(phone, context),
  }
}

const phone = new Phone(loadStoredState(), createProcess)
const navigationRef = createNavigationContainerRef<RouteParameters>()
const simulator = createSimulator(phone, navigationRef)
const contextValue = { phone, simulator, navigationRef }

persistChanges(phone.storage)
startAlarmTimer(phone)

createRoot(document.getElementById("phone-screen")!).render(
  <SimulatorContext value={contextValue}>
    <PhoneScreen />
  </SimulatorContext>
)

// The tests open /?screenOnly, which has no control panel and starts on the launcher.
if (!new URLSearchParams(location.search).has("screenOnly")) {
  createRoot(createPanelContainer()).render(
    <SimulatorContext value={contextValue}>
      <ControlPanel />
    </SimulatorContext>
  )
  phone.openApp(PACKAGES.blockerTags)
}

window.simulator = simulator
