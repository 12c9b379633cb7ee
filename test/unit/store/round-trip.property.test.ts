import * as fc from 'fast-check'
import { parseBackup, serializeBackup } from '@/core/domain/backup/backup.file'
import { createCustomTarget, customCompanySchema } from '@/core/domain/cleanup/cleanup.target'
import {
  applyItemEdit,
  createTextArbitrary,
  itemEditArbitrary,
  type ArbitraryValue,
} from '../support/arbitraries'
import { PROPERTY_SEED } from '../support/builders'
import { launchApp, setLocalTime, type App } from '../support/stores'

const PARAMETERS = { seed: PROPERTY_SEED, numRuns: 300 }

const formArbitrary = fc
  .record({
    name: createTextArbitrary(255),
    website: fc.oneof(
      fc.constantFrom('', 'https://www.example.com/login', 'bücher.example.com'),
      createTextArbitrary(5).map((label) => `${label}example.com`)
    ),
    email: fc.oneof(
      fc.constant(''),
      fc.string().map((localPart) => `${localPart}@example.com`)
    ),
  })
  .filter((form) => customCompanySchema.safeParse(form).success)

const inputArbitrary = fc.record({
  form: formArbitrary,
  edits: fc.array(itemEditArbitrary),
  userName: createTextArbitrary(255),
})

async function launchWithInput({
  form,
  edits,
  userName,
}: ArbitraryValue<typeof inputArbitrary>): Promise<App> {
  const app = await launchApp()
  const target = createCustomTarget(customCompanySchema.parse(form))
  expect(app.addItems([target]).status).toBe('applied')
  for (const edit of edits) {
    app.updateItem(target.companyId, (item, context) => applyItemEdit(item, edit, context))
  }
  app.updateSettings({ userName })
  return app
}

beforeEach(() => setLocalTime('2027-01-04T18:00'))

describe('any data that the app can write', () => {
  it('loads again as ready and unchanged', async () => {
    const property = fc.asyncProperty(inputArbitrary, async (input) => {
      const app = await launchWithInput(input)
      const relaunchedApp = await launchApp(app.fakes)
      expect(relaunchedApp.getStorageState().status).toBe('ready')
      expect(relaunchedApp.getChecklist()).toEqual(app.getChecklist())
      expect(relaunchedApp.getSettings()).toEqual(app.getSettings())
    })
    await fc.assert(property, PARAMETERS)
  })

  it('is unchanged by a backup in UTF-8', async () => {
    const property = fc.asyncProperty(inputArbitrary, async (input) => {
      const app = await launchWithInput(input)
      const json = serializeBackup(app.getChecklist(), app.getSettings(), new Date())
      const { items, settings } = parseBackup(Buffer.from(json))
      expect(items).toEqual([...app.getChecklist().values()])
      expect(settings.userName).toBe(input.userName)
    })
    await fc.assert(property, PARAMETERS)
  })
})
