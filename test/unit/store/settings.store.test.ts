import { launchApp } from '../support/stores'

describe('the compare tray', () => {
  it('refuses a fourth company', async () => {
    const app = await launchApp()
    app.updateSettings({ compareIds: ['a', 'b', 'c'] })
    expect(app.stores.settings.getState().toggleCompareId('d')).toBe(false)
    expect(app.getSettings().compareIds).toEqual(['a', 'b', 'c'])
  })

  it('removes a company while full', async () => {
    const app = await launchApp()
    app.updateSettings({ compareIds: ['a', 'b', 'c'] })
    app.stores.settings.getState().toggleCompareId('b')
    expect(app.getSettings().compareIds).toEqual(['a', 'c'])
  })

  it('drops ids that the catalog lacks at launch', async () => {
    const app = await launchApp()
    app.updateSettings({ compareIds: ['unknown-company', 'facebook'] })
    expect((await launchApp(app.fakes)).getSettings().compareIds).toEqual(['facebook'])
  })
})
