import { screen } from 'expo-router/testing-library'
import { relaunchApp, renderApp } from '../../support/render-app'
import { pressControl, searchCatalog, swipeRow } from '../../support/user-actions'

test('a company goes from search to Deleted across a relaunch', async () => {
  const fakes = await renderApp()
  await searchCatalog('spotify')
  await pressControl(/^Spotify, Music/)
  await pressControl('Erasure request')
  await pressControl('Copy')
  await pressControl('Yes, I sent it')

  await relaunchApp('/cleanup', fakes)
  await swipeRow(/^Spotify, Requested/, 'left')

  expect(screen.getByText('100%')).toBeOnTheScreen()
})
