import bird from "@phosphor-icons/core/fill/bird-fill.svg?raw"
import camera from "@phosphor-icons/core/fill/camera-fill.svg?raw"
import chat from "@phosphor-icons/core/fill/chat-circle-fill.svg?raw"
import chats from "@phosphor-icons/core/fill/chats-circle-fill.svg?raw"
import clock from "@phosphor-icons/core/fill/clock-fill.svg?raw"
import envelope from "@phosphor-icons/core/fill/envelope-fill.svg?raw"
import filmSlate from "@phosphor-icons/core/fill/film-slate-fill.svg?raw"
import gear from "@phosphor-icons/core/fill/gear-six-fill.svg?raw"
import globe from "@phosphor-icons/core/fill/globe-fill.svg?raw"
import map from "@phosphor-icons/core/fill/map-trifold-fill.svg?raw"
import musicNotes from "@phosphor-icons/core/fill/music-notes-fill.svg?raw"
import newspaper from "@phosphor-icons/core/fill/newspaper-fill.svg?raw"
import parcel from "@phosphor-icons/core/fill/package-fill.svg?raw"
import phone from "@phosphor-icons/core/fill/phone-fill.svg?raw"
import play from "@phosphor-icons/core/fill/play-fill.svg?raw"
import puzzlePiece from "@phosphor-icons/core/fill/puzzle-piece-fill.svg?raw"
import shoppingBag from "@phosphor-icons/core/fill/shopping-bag-fill.svg?raw"
import squares from "@phosphor-icons/core/fill/squares-four-fill.svg?raw"

import { PACKAGES } from "./appCatalog"

interface AppIcon {
  color: string
  /** An SVG document with a square view box. */
  glyph: string
}

const BLOCKER_TAGS_GLYPH = `<svg viewBox="1 1 22 22" fill="currentColor">
  <path d="M20.69,9.67 A9,9 0 1 1 14.33,3.31" fill="none" stroke="currentColor"
    stroke-width="2.2" stroke-linecap="round"/>
  <path d="M10.9,12.86 A2.6,2.6 0 1 1 13.1,12.86 L13.8,16.2 L10.2,16.2 Z"/></svg>`

const DEFAULT_ICON: AppIcon = { color: "#7A8794", glyph: squares }

const ICONS_BY_PACKAGE: Record<string, AppIcon> = {
  [PACKAGES.blockerTags]: { color: "#1B7440", glyph: BLOCKER_TAGS_GLYPH },
  [PACKAGES.settings]: { color: "#5F6B7A", glyph: gear },
  [PACKAGES.dialer]: { color: "#2F9E5B", glyph: phone },
  [PACKAGES.installer]: { color: "#8A6A4F", glyph: parcel },
  [PACKAGES.blocks]: { color: "#D9A013", glyph: puzzlePiece },
  [PACKAGES.browser]: { color: "#12A594", glyph: globe },
  [PACKAGES.chirp]: { color: "#2B8AE6", glyph: bird },
  [PACKAGES.clips]: { color: "#E5484D", glyph: play },
  [PACKAGES.clock]: { color: "#33415C", glyph: clock },
  [PACKAGES.forum]: { color: "#F0762B", glyph: chats },
  [PACKAGES.mail]: { color: "#3A7BD5", glyph: envelope },
  [PACKAGES.maps]: { color: "#5A9E2F", glyph: map },
  [PACKAGES.messages]: { color: "#0B93B8", glyph: chat },
  [PACKAGES.music]: { color: "#E0457B", glyph: musicNotes },
  [PACKAGES.news]: { color: "#4B5563", glyph: newspaper },
  [PACKAGES.pixgram]: { color: "#C13E9B", glyph: camera },
  [PACKAGES.shop]: { color: "#B5651D", glyph: shoppingBag },
  [PACKAGES.streamer]: { color: "#6E56CF", glyph: filmSlate },
}

export function getAppColor(packageName: string): string {
  return (ICONS_BY_PACKAGE[packageName] ?? DEFAULT_ICON).color
}

export function createAppIconUri(packageName: string): string {
  const { color, glyph } = ICONS_BY_PACKAGE[packageName] ?? DEFAULT_ICON
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" color="#fff">
    <rect width="256" height="256" rx="68" fill="${color}"/>
    <g transform="translate(54 54) scale(0.58)">${glyph}</g></svg>`
  return `data:image/svg+xml;base64,${btoa(svg)}`
}
