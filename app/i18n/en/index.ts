import { appPicker } from "./appPicker"
import { background } from "./background"
import { block } from "./block"
import { camera } from "./camera"
import { common } from "./common"
import { emergency } from "./emergency"
import { errors } from "./errors"
import { history } from "./history"
import { hold } from "./hold"
import { home } from "./home"
import { keys } from "./keys"
import { keySetup } from "./keySetup"
import { nfc } from "./nfc"
import { notificationChannels } from "./notificationChannels"
import { profileEditor } from "./profileEditor"
import { reliability } from "./reliability"
import { scanner } from "./scanner"
import { settings } from "./settings"
import { setup } from "./setup"
import { startup } from "./startup"
import { time } from "./time"

export const en = {
  appPicker,
  background,
  block,
  camera,
  common,
  emergency,
  errors,
  history,
  hold,
  home,
  keys,
  keySetup,
  nfc,
  notificationChannels,
  profileEditor,
  reliability,
  scanner,
  settings,
  setup,
  startup,
  time,
} as const
