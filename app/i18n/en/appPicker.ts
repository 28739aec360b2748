export const appPicker = {
  title: { blockList: "Choose apps", allowList: "Choose apps to allow" },
  search: "Search apps",
  clearSearch: "Clear search",
  sections: { selected: "In this profile", suggested: "Suggested", other: "All apps" },
  notInstalled: "Uninstalled app",
  allowListNote: "Every other app is blocked, including new ones. Calls always work.",
  lockedNote: {
    blockList: "While the lock is on, you can add apps but not remove them.",
    allowList: "While the lock is on, you can remove apps but not add them.",
  },
  done_zero: "Done · block everything",
  done_one: "Done · {{count}} app",
  done_other: "Done · {{count}} apps",
  noneSelected: "Choose at least one app",
  loading: "Loading your apps",
  noMatchTitle: "No app has that name",
  noMatchDescription:
    "Check the spelling. Your phone app, home screen and Settings aren’t listed here.",
  failedTitle: "Your apps couldn’t be loaded",
  failedDescription: "This profile keeps the apps it had.",
  discard: {
    title: "Discard this selection?",
    description: "The profile keeps the apps it had.",
    confirm: "Discard",
    cancel: "Keep choosing",
  },
} as const
