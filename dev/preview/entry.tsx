import { registerRootComponent } from 'expo'
import type { ReactElement } from 'react'
import { createApp } from '@/createApp'
import { loadSample, SAMPLE_NAMES, type SampleName } from '../samples/load-sample'
import { DatePickerStandIn } from './DatePickerStandIn'
import { standIns } from './stand-ins'
import { localStoragePort } from './storage.stand-in'
import { suppressDragClicks } from './suppress-drag-clicks'
import { SystemPanel } from './SystemPanel'

const url = new URL(window.location.href)
const requestedSample = SAMPLE_NAMES.find((name) => name === url.searchParams.get('sample'))

/** Drops `?sample=` from the URL, so that a later reload keeps the user's changes. */
async function restartWithSample(sampleName: SampleName): Promise<void> {
  await loadSample({ storage: localStoragePort, createUuid: standIns.createUuid }, sampleName)
  url.searchParams.delete('sample')
  window.location.replace(url)
}

const App = createApp(standIns, DatePickerStandIn)

function Preview(): ReactElement {
  return (
    <>
      <main className="phone">
        <App />
      </main>
      <SystemPanel />
    </>
  )
}

suppressDragClicks()
if (requestedSample) void restartWithSample(requestedSample)
else registerRootComponent(Preview)
