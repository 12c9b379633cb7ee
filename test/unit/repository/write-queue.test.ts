import * as fc from 'fast-check'
import { createWriteQueue, type Write } from '@/infrastructure/repository/write-queue'
import { FakeStorage } from '../../fakes/storage.fake'
import { PROPERTY_SEED } from '../support/builders'
import { flushPromises } from '../support/stores'

function createQueue() {
  const storage = new FakeStorage()
  const results: boolean[] = []
  return { storage, results, ...createWriteQueue(storage, (isSaved) => results.push(isSaved)) }
}

/** Returns a queue whose write of `a=1` has failed, over storage that accepts writes again. */
async function createFailedQueue() {
  const queue = createQueue()
  queue.storage.failsWrites = true
  queue.enqueueWrites([['a', '1']])
  await flushPromises()
  queue.storage.failsWrites = false
  return queue
}

it('writes without an explicit flush', async () => {
  const { storage, enqueueWrites } = createQueue()
  enqueueWrites([['a', '1']])
  await flushPromises()
  expect(storage.values.get('a')).toBe('1')
})

it('does not repeat a successful write', async () => {
  const { storage, enqueueWrites, flushWrites } = createQueue()
  enqueueWrites([['a', '1']])
  await flushWrites()
  await flushWrites()
  expect(storage.writes).toEqual([['a']])
})

describe('after a failed write', () => {
  it('reports the failure, then the successful retry', async () => {
    const { results, flushWrites } = await createFailedQueue()
    await flushWrites()
    expect(results).toEqual([false, true])
  })

  it.each<[string, Write, Record<string, string>]>([
    ['saves it with the next write', ['b', '2'], { a: '1', b: '2' }],
    ['replaces it with a newer value', ['a', '2'], { a: '2' }],
    ['discards it when its key is removed', ['a', null], {}],
  ])('%s', async (_, write, expectedValues) => {
    const { storage, enqueueWrites } = await createFailedQueue()
    enqueueWrites([write])
    await flushPromises()
    expect(Object.fromEntries(storage.values)).toEqual(expectedValues)
  })
})

it('stores the last value of each key for any interleaving of slow and failed writes', async () => {
  const stepArbitrary = fc.record({
    key: fc.constantFrom('a', 'b'),
    value: fc.constantFrom('1', '2', null),
    failsWrites: fc.boolean(),
  })
  const property = fc.asyncProperty(
    fc.scheduler(),
    fc.array(stepArbitrary),
    async (scheduler, steps) => {
      const { storage, enqueueWrites, flushWrites } = createQueue()
      const waitForScheduler = () => scheduler.schedule(Promise.resolve())
      const { setEntries, removeKeys } = FakeStorage.prototype
      storage.setEntries = (entries) =>
        waitForScheduler().then(() => setEntries.call(storage, entries))
      storage.removeKeys = (keys) => waitForScheduler().then(() => removeKeys.call(storage, keys))

      async function runSteps(): Promise<void> {
        for (const { key, value, failsWrites } of steps) {
          storage.failsWrites = failsWrites
          enqueueWrites([[key, value]])
          await waitForScheduler()
        }
        storage.failsWrites = false
        await flushWrites()
      }
      await scheduler.waitFor(runSteps())

      const lastValues = new Map(steps.map(({ key, value }) => [key, value]))
      expect(storage.values).toEqual(new Map([...lastValues].filter(([, value]) => value !== null)))
    }
  )
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 300 })
})
