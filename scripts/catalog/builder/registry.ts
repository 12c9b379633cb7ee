import { DATA_RECIPIENTS, type RegistryEvidence } from '@/core/domain/evidence/evidence.types'

import { listUnique } from '../collections'
import type { Registration } from '../records/imported.schema'

/** Affiliates often each report their group's figures, so identical figures count once. */
function sumDeletionRequests(registrations: Registration[]): RegistryEvidence['deletionRequests'] {
  const reports = registrations.flatMap((registration) => registration.deletionRequests ?? [])
  const distinctReports = [
    ...new Map(reports.map((report) => [JSON.stringify(report), report])).values(),
  ]
  if (distinctReports.length === 0) return null
  return distinctReports.reduce((sum, report) => ({
    year: sum.year,
    receivedCount: sum.receivedCount + report.receivedCount,
    deniedCount: sum.deniedCount + report.deniedCount,
  }))
}

export function buildRegistryEvidence(
  registrations: Registration[],
  date: string
): RegistryEvidence | undefined {
  const [primaryRegistration] = registrations
  if (!primaryRegistration) return undefined
  const recipients = registrations.flatMap((registration) => registration.recipients)
  return {
    date,
    dataTypeIds: listUnique(registrations.flatMap((registration) => registration.dataTypeIds)),
    legalName: primaryRegistration.legalName,
    recipients: DATA_RECIPIENTS.filter((recipient) => recipients.includes(recipient)),
    deletionRequests: sumDeletionRequests(registrations),
  }
}
