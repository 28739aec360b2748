import type { ErrorMessages } from "./translateErrors"
import type { GetFieldRef } from "./useFormScrolling"
import type { ProfileForm } from "./useProfileForm"

export interface SectionProps extends Pick<ProfileForm, "draft" | "lockedDraft" | "updateDraft"> {
  errorMessages: ErrorMessages
  getFieldRef: GetFieldRef
}
