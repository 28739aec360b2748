export const keySetup = {
  nfc: {
    title: "Choose a tag",
    introTitle: "Any NFC sticker works",
    introDescription: "One tap locks, the next unlocks. Keep it out of reach.",
    storedKeys: "Your tags",
    newKey: "New tag",
    defaultLabel: "My tag",
    use: "Use this tag",
    alreadyKeyTitle: "This tag is already a key",
  },
  qr: {
    title: "Choose a code",
    introTitle: "Any QR code works",
    introDescription: "One scan locks, the next unlocks. Keep it out of reach.",
    storedKeys: "Your codes",
    newKey: "New code",
    defaultLabel: "My code",
    use: "Use this code",
    alreadyKeyTitle: "This code is already a key",
  },
  alreadyKeyDescription: "It’s saved as “{{label}}”. Several profiles can share one key.",
  keyName: "Key name",
  numberedLabel: "{{label}} {{number}}",
  tag: {
    write: {
      title: "Write new tag",
      subtitle: "Best for a blank sticker",
      waiting: "Tap the tag to write",
    },
    existing: {
      title: "Use existing tag",
      subtitle: "Nothing is written to it",
      waiting: "Tap the tag to use",
    },
    writingTitle: "Writing…",
    writingDescription: "Keep the tag still.",
    overwriteTitle: "Replace what’s on this tag?",
    overwriteDescription:
      "It already holds something, such as a link. Writing erases that for good. To keep it, go back and choose “Use existing tag”.",
    overwriteConfirm: "Replace it",
    waitingToOverwrite: "Tap it again to write",
    writeFailedTitle: "Tap the tag again",
    writeFailed: "The tag wasn’t written. Hold it still until your phone vibrates.",
    secondTapTitle: "Tap it once more",
    secondTap: {
      existingTag: "Move it away, then tap again to check that it reads the same each time.",
      readOnly: "This tag is read-only, so its built-in ID is used instead. Tap again to confirm.",
      tooSmall:
        "This tag is too small to write, so its built-in ID is used instead. Tap again to confirm.",
    },
    unstableUidTitle: "Try another tag",
    unstableUid: {
      existingTag:
        "This tag doesn’t give the same ID each time. Try another, or go back and choose “Write new tag”.",
      readOnly: "This tag is read-only and doesn’t give the same ID each time.",
      tooSmall: "This tag is too small to write and doesn’t give the same ID each time.",
    },
    tapAnother: "Tap another tag",
    writtenTitle: "Tag written",
    recognisedTitle: "Tag recognised",
    completeDescription: "Name it after where you’ll keep it.",
    mayOpenOtherApp:
      "This tag may open another app when you tap it. If it does, open Blocker Tags and use “Scan a tag or code”.",
    discard: {
      title: "Leave without this tag?",
      description: "It won’t lock or unlock anything until you tap “Use this tag”.",
      confirm: "Leave",
      cancel: "Stay",
    },
  },
  generator: {
    option: "Generate code",
    optionSubtitle: "Save or share it, then print it",
    title: "Your QR code",
    image: "QR code",
    instructionTitle: "Print it and put it out of reach",
    instruction:
      "Save or share it now. It can’t be shown again, and only this code will end the lock.",
    save: "Save image",
    share: "Share",
    results: {
      saved: "Saved to Pictures. Delete the image once it’s printed.",
      shared: "Shared. Check that it arrived before you lock.",
      saveFailed:
        "The image couldn’t be saved. Check your free space and the storage permission, or use Share.",
      shareFailed: "The image couldn’t be shared. Try again, or use Save image.",
    },
    unsavedTitle: "You haven’t saved this code",
    unsavedDescription:
      "It can’t be shown again. Without a copy, you won’t be able to scan it to lock or unlock.",
    unsavedConfirm: "Use it anyway",
    unsavedCancel: "Go back",
    discard: {
      title: "Leave without this code?",
      description: "The copy you made won’t work unless you tap “Use this code”.",
      confirm: "Leave",
      cancel: "Stay",
    },
  },
  scan: {
    title: "Scan existing code",
    optionSubtitle: "On a poster, a box or a book",
    hint: "Point the camera at a QR code that you’ll keep and that never changes.",
    nameTitle: "Name this code",
    nameDescription: "Only this exact code will end the lock.",
    scanAnother: "Scan another",
  },
} as const
