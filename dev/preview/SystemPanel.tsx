import { useState, type ReactElement } from 'react'
import { formatDateTime } from '@/core/domain/date/date.format'
import { toggleValue } from '@/shared/utils/toggleValue'
import { SAMPLE_NAMES } from '../samples/load-sample'
import { FAULTS } from './faults'
import { tapNotification } from './notifications.stand-in'
import { usePreviewStore } from './preview.store'

/** Shows what a phone's system would, beside the app or, in a narrow window, over it. */
export function SystemPanel(): ReactElement {
  const { faults, events, notifications } = usePreviewStore()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <aside aria-label="Phone stand-ins">
      <button className="panel-toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        {isOpen ? 'Back to the app' : `Phone${events[0] ? `: ${events[0].title}` : ''}`}
      </button>
      <div className={isOpen ? 'panel open' : 'panel'}>
        <h2>Sample checklists</h2>
        <nav aria-label="Sample checklists">
          {SAMPLE_NAMES.map((sampleName) => (
            <a key={sampleName} href={`/cleanup?sample=${sampleName}`}>
              {sampleName}
            </a>
          ))}
        </nav>
        <h2>Simulated faults</h2>
        {FAULTS.map((fault) => (
          <label key={fault}>
            <input
              type="checkbox"
              checked={faults.includes(fault)}
              onChange={() => usePreviewStore.setState({ faults: toggleValue(faults, fault) })}
            />
            {fault}
          </label>
        ))}
        <h2>Pending notifications ({notifications.length})</h2>
        {notifications.map(({ id, title, body, trigger, companyId }) => (
          <button key={id} className="card" onClick={() => tapNotification(companyId)}>
            <b>{title}</b>
            {`${body}\n${trigger.type === 'date' ? formatDateTime(trigger.date) : 'Every week'}`}
          </button>
        ))}
        <h2>What the phone would open ({events.length})</h2>
        {events.map(({ title, text }, index) => (
          <article key={events.length - index} className="card">
            <b>{title}</b>
            {text}
          </article>
        ))}
      </div>
    </aside>
  )
}
