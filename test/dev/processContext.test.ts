import { ProcessContext } from "../../dev/simulator/appProcess"

describe("ProcessContext.guardPort", () => {
  it("forwards a call while the process runs", async () => {
    const port = new ProcessContext().guardPort({ getItem: async (key) => `value of ${key}` })

    await expect(port.getItem("settings")).resolves.toBe("value of settings")
  })

  it("drops a call after the process is killed", () => {
    const context = new ProcessContext()
    const publishPlan = jest.fn()
    const port = context.guardPort({ publishPlan })

    context.kill()
    port.publishPlan()

    expect(publishPlan).not.toHaveBeenCalled()
  })
})
