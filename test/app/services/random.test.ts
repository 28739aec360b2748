import { random } from "@/services/random"

afterEach(() => jest.restoreAllMocks())

it("takes every random bit of a version 4 UUID from crypto.getRandomValues", () => {
  jest.spyOn(crypto, "getRandomValues").mockImplementation((bytes) => bytes.fill(0xff))
  expect(random.createUuid()).toBe("ffffffff-ffff-4fff-bfff-ffffffffffff")
})
