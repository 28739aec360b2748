// Lengths count Unicode code points.
export const MAX_NAME_LENGTH = 30
export const MAX_REMINDER_LENGTH = 80
export const MAX_PASTED_TEXT_LENGTH = 8000

export const MAX_PROFILE_COUNT = 100
export const MAX_SCHEDULE_COUNT_PER_PROFILE = 20
export const MAX_KEY_COUNT = 100
export const MAX_PACKAGE_COUNT_PER_PROFILE = 5000

export const MIN_AUTO_END_MINUTES = 5
export const MAX_AUTO_END_MINUTES = 1440

export const SUSPENSION_COUNT_OPTIONS = [1, 2, 3]
export const SUSPENSION_MINUTE_OPTIONS = [5, 10, 15]
