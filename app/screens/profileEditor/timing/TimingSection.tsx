import { PlusIcon } from "phosphor-react-native/src/icons/Plus"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ErrorText, Row, RowGroup, SectionLabel } from "@/components"
import { useServices } from "@/hooks"
import { MAX_SCHEDULE_COUNT_PER_PROFILE } from "core/limits"
import type { ScheduleDraft } from "core/schedules/schedule"

import { AutoEndRow } from "./AutoEndRow"
import { ScheduleConflicts } from "./ScheduleConflicts"
import { ScheduleRow } from "./ScheduleRow"
import { ScheduleSheet } from "./ScheduleSheet"
import { Hint } from "../Hint"
import type { SectionProps } from "../sectionProps"

const DEFAULT_SCHEDULE: Omit<ScheduleDraft, "id"> = {
  daysOfWeek: [1, 2, 3, 4, 5],
  startTime: "09:00",
  endTime: "17:00",
  enabled: true,
}

export function TimingSection({
  draft: { schedules, autoEndMinutes },
  lockedDraft,
  updateDraft,
  errorMessages,
  getFieldRef,
}: SectionProps): ReactElement {
  const { t } = useTranslation()
  const { random } = useServices()
  const [openSchedule, setOpenSchedule] = useState<ScheduleDraft | null>(null)
  const isLocked = lockedDraft !== null
  const isAtLimit = schedules.length >= MAX_SCHEDULE_COUNT_PER_PROFILE
  const otherSchedules = schedules.filter(({ id }) => id !== openSchedule?.id)

  function upsertSchedule(schedule: ScheduleDraft): void {
    updateDraft({
      schedules: schedules.some(({ id }) => id === schedule.id)
        ? schedules.map((other) => (other.id === schedule.id ? schedule : other))
        : [...schedules, schedule],
    })
    setOpenSchedule(null)
  }

  function removeOpenSchedule(): void {
    updateDraft({ schedules: otherSchedules })
    setOpenSchedule(null)
  }

  return (
    <View>
      <SectionLabel label={t("profileEditor.timing")} />
      <RowGroup>
        <AutoEndRow
          autoEndMinutes={autoEndMinutes}
          isLocked={isLocked}
          onChange={(minutes) => updateDraft({ autoEndMinutes: minutes })}
        />
        {schedules.map((schedule) => (
          <ScheduleRow
            key={schedule.id}
            schedule={schedule}
            isLocked={isLocked}
            onPress={() => setOpenSchedule(schedule)}
            onToggle={(enabled) => upsertSchedule({ ...schedule, enabled })}
          />
        ))}
        {!isLocked && !isAtLimit && (
          <Row
            title={t("profileEditor.schedule.add")}
            icon={PlusIcon}
            color="primary"
            hasCaret={false}
            onPress={() => setOpenSchedule({ ...DEFAULT_SCHEDULE, id: random.createUuid() })}
          />
        )}
      </RowGroup>
      <View ref={getFieldRef("autoEndMinutes", "schedules")}>
        <ErrorText message={errorMessages.autoEndMinutes ?? errorMessages.schedules} />
      </View>
      {isAtLimit && (
        <Hint text={t("profileEditor.schedule.limit", { count: MAX_SCHEDULE_COUNT_PER_PROFILE })} />
      )}
      <ScheduleConflicts schedules={schedules} autoEndMinutes={autoEndMinutes} />
      {openSchedule && (
        <ScheduleSheet
          initialSchedule={openSchedule}
          otherSchedules={otherSchedules}
          autoEndMinutes={autoEndMinutes}
          onConfirm={upsertSchedule}
          onRemove={otherSchedules.length < schedules.length ? removeOpenSchedule : undefined}
          onCancel={() => setOpenSchedule(null)}
        />
      )}
    </View>
  )
}
