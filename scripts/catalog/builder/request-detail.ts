import type { RequestRequirement } from '../records/imported.schema'

const REQUIREMENT_LABELS: Record<RequestRequirement, string> = {
  username: 'your username',
  'customer-number': 'your customer number',
  phone: 'your phone number',
  'postal-address': 'your postal address',
  'birth-date': 'your date of birth',
  'id-document': 'a copy of an ID document',
}

const listFormat = new Intl.ListFormat('en-GB')

export function formatRequestDetail(requirements?: RequestRequirement[]): string | undefined {
  if (!requirements) return undefined
  const labels = requirements.map((requirement) => REQUIREMENT_LABELS[requirement])
  return `Include ${listFormat.format(labels)}.`
}
