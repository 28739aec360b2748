export const reliability = {
  title: "Reliability",
  description:
    "Android sometimes stops apps to save battery. These settings let a lock carry on, and start on time.",
  allowed: "Allowed",
  notAllowed: "Not allowed",
  restriction: {
    title: "Background use",
    status: "Restricted",
    description:
      "Battery use is set to Restricted, so schedules and tags can’t start a lock. Open Battery and choose Unrestricted.",
  },
  battery: {
    title: "Run without limits",
    description: "Blocking restarts by itself if Android stops it.",
    instructions:
      "In the list, show all apps, tap Blocker Tags and choose “Don’t optimise” or “Unrestricted”.",
  },
  exactAlarm: {
    title: "Alarms and reminders",
    description: "Schedules start on the minute, and the app can rest between locks.",
  },
  tagIntents: {
    title: "Launch via NFC",
    description: "Your tag locks and unlocks while this app is closed.",
  },
  autostart: {
    title: "Autostart",
    description:
      "This phone has its own switch for background apps, which Blocker Tags can’t check.",
    instructions: {
      xiaomi: "Turn on Autostart, then set Battery saver to “No restrictions”.",
      huawei:
        "Under Battery, open App launch, choose “Manage manually” and turn on all three switches.",
      oppo: "Under Battery usage, allow auto launch and background activity.",
      vivo: "Under Permissions, turn on Autostart. Under Battery, allow background power use.",
      samsung: "Under Battery, choose Unrestricted, and keep Blocker Tags out of “Sleeping apps”.",
      other: "Look for Autostart in your phone’s battery settings and allow Blocker Tags.",
    },
  },
} as const
