import { checkModel } from "./checkModel"

it("keeps the lock invariants through 200 random sequences", async () => {
  await expect(checkModel(200, 1)).resolves.toBeUndefined()
})
