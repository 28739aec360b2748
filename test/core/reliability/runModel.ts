import { checkModel } from "./checkModel"

const [sequenceCount = 100_000, seed = 1] = process.argv.slice(2).map(Number)

checkModel(sequenceCount, seed).then(() => {
  console.log(`${sequenceCount} sequences with seed ${seed} kept every invariant`)
})
