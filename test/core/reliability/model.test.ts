import { checkModel } from "./checkModel"

it("keeps the lock invariants through 200 random sequences that reach every end reason", async () => {
  expect(await checkModel(200, 1)).toEqual(["emergency", "key", "press", "schedule", "timer"])
})
