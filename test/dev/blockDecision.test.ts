import { findBlockingLocks } from "../../dev/simulator/blockDecision"
import { cases } from "../fixtures/blockDecisionCases.json"

describe("findBlockingLocks", () => {
  it.each(cases)("$description", ({ expectedProfileIds, ...query }) => {
    const profileIds = findBlockingLocks(query).map(({ profile }) => profile.id)

    expect(profileIds).toEqual(expectedProfileIds)
  })
})
