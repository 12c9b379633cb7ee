import { getItemDeadline } from '../cleanup/cleanup.status'
import type { CleanupItem, CleanupTarget } from '../cleanup/cleanup.types'
import { formatLongDate } from '../date/date.format'
import { collapseWhitespace } from '../text/text.fold'
import { formatComplaintGrounds, formatComplaintTimeline } from './request.complaint'
import {
  fillTemplate,
  joinSegments,
  type TemplateSegment,
  type TemplateValues,
} from './request.template'
import type { Law, LetterKind, RequestTemplate } from './request.types'

export interface Letter {
  subject: string
  body: string
  /** `body`, split so that a preview can highlight the prompts. */
  bodySegments: TemplateSegment[]
}

export interface LetterInput {
  kind: LetterKind
  law: Law
  target: CleanupTarget
  /** Supplies the dates that a follow-up or complaint cites. */
  item?: CleanupItem
  isDataBroker?: boolean
  /** The subject that the company requires on an erasure request. */
  requiredSubject?: string
  authorityName?: string
  userName: string
  today: Date
}

export function composeLetter(templates: readonly RequestTemplate[], input: LetterInput): Letter {
  const { kind, law, target, item, today } = input
  const templateKind = kind === 'erasure' && input.isDataBroker ? 'broker-erasure' : kind
  const template = templates.find((entry) => entry.law === law && entry.kind === templateKind)
  if (!template) throw new Error(`No template for law=${law} and kind=${templateKind}`)

  const values: TemplateValues = {
    company: target.companyName,
    website: target.companyDomain ?? undefined,
    account: target.accountIdentifier?.trim(),
    name: input.userName.trim(),
    authority: input.authorityName,
    date: formatLongDate(today),
    ...(item && getRequestValues(item, law, today)),
  }
  const requiredSubject = kind === 'erasure' ? input.requiredSubject : undefined
  const subject = requiredSubject ?? joinSegments(fillTemplate(template.subject, values))
  const bodySegments = fillTemplate(template.body, values)
  return { subject: collapseWhitespace(subject), body: joinSegments(bodySegments), bodySegments }
}

function getRequestValues(item: CleanupItem, law: Law, today: Date): TemplateValues {
  if (item.requestedAt === null) return {}
  const deadline = item.law === law ? getItemDeadline(item) : null
  return {
    requestDate: formatLongDate(new Date(item.requestedAt)),
    deadlineNote: deadline ? ` By my count, the deadline is ${formatLongDate(deadline)}.` : '',
    grounds: formatComplaintGrounds(item, today),
    timeline: formatComplaintTimeline(item, today),
  }
}

/** The letter as one text, for the clipboard and the share sheet. */
export function formatLetterText({ subject, body }: Letter): string {
  return `${subject}\n\n${body}`
}
