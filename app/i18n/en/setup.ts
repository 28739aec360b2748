export const setup = {
  title: "Setup",
  welcomeTitle: "Let’s set up blocking",
  welcomeDescription: "No account. Your history stays on this phone.",
  returningTitle: "Let’s get blocking back",
  returningDescription: "A permission was turned off. Your profiles are just as you left them.",
  pausedTitle: "Blocking paused — permission missing",
  pausedDescription: "Your lock is still on. Blocking resumes as soon as you allow what’s missing.",
  granted: "Granted",
  missing: "Missing",
  unavailable: "Unavailable",
  continue: "Continue",
  showLock: "Go to my lock",
  detection: {
    title: "See which app is open",
    description: "Only the app’s name, never what is on screen.",
    modeLabel: "How to see which app is open",
    modes: { usage: "Usage access", accessibility: "Accessibility" },
    fallback: "{{modeName}} is allowed, so it’s used in the meantime.",
  },
  overlay: {
    title: "Display over other apps",
    description: "Shows a calm screen in place of a blocked app.",
    unsupported:
      "This phone runs Android Go, which doesn’t let apps display over others. Blocker Tags can’t block apps on it.",
  },
  notifications: {
    title: "Notifications",
    description: "Optional. Shows how long you’ve been locked.",
  },
  consent: {
    title: "Use the accessibility service?",
    description:
      "Blocker Tags uses Android’s accessibility service to learn which app is in front, even while Blocker Tags is closed, so that it can cover the apps you block.",
    readsName: "It reads only the name of the app and of its window.",
    readsNoContent: "It never reads what is on screen or what you type.",
    sharesNothing: "Nothing it learns leaves this phone or is shared.",
    nextStep: "On the next page, choose Blocker Tags and turn it on.",
    accept: "Agree and open Settings",
    decline: "No thanks",
  },
  restricted: {
    link: "Can’t turn a permission on?",
    title: "Allow restricted settings",
    description: "Android holds back some permissions from apps installed outside an app store.",
    steps: [
      "Try to turn the permission on once, and close the warning.",
      "Open App info and tap the three dots at the top.",
      "Tap “Allow restricted settings”, then come back and try again.",
    ],
    openAppInfo: "Open App info",
  },
} as const
