export const startup = {
  storageError: {
    title: "Your data couldn’t be opened",
    causes: {
      unknown: "Nothing was deleted. Try again, or restart your phone if this keeps happening.",
      storageFull:
        "Your phone’s storage is full. Nothing was deleted. Free some space and try again.",
      databaseTooNew:
        "It was saved by a newer version of Blocker Tags. Nothing was deleted. Update the app to use it.",
    },
  },
  renderError: {
    title: "Something went wrong",
    description: "Your profiles are safe, and any lock that was on is still on.",
  },
} as const
