import { z } from 'zod'

import { collapseWhitespace } from '@/core/domain/text/text.fold'

import { parseEmail, parseHost } from '../addresses'
import type { Mailbox } from '../records/imported.schema'
import { readJsonFile } from '../records/json-file'

const fileSchema = z.record(z.string(), z.object({ service: z.string(), email: z.string() }))

/** ToS;DR names lack punctuation and capitals: "Codeorg", "Rate my professors". */
function formatName(service: string, host: string): string {
  const name = collapseWhitespace(service)
  const isHostName = name === '' || name.toLowerCase() === host.replaceAll('.', '')
  return (isHostName ? host : name).replace(/^[a-z]| (?!(?:and|for|of) )[a-z]/g, (initial) =>
    initial.toUpperCase()
  )
}

export function readMailboxes(filePath: string): Map<string, Mailbox> {
  const mailboxes = new Map<string, Mailbox>()
  for (const [domain, entry] of Object.entries(readJsonFile(filePath, fileSchema))) {
    const host = parseHost(domain)
    const email = parseEmail(entry.email)
    if (host && email) mailboxes.set(host, { name: formatName(entry.service, host), email })
  }
  return mailboxes
}
