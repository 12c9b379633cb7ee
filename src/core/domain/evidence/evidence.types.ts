/** A dated source that documents data types. */
export interface Evidence {
  /** `YYYY-MM-DD`. */
  date: string
  dataTypeIds: string[]
}

export interface PolicyEvidence extends Evidence {
  url: string
}

export interface BreachEvidence extends Evidence {
  /** The breach's identifier at Have I Been Pwned. */
  name: string
  title: string
  accountCount: number
  exposedData: string[]
  /** An unverified breach is shown as reported, and its `dataTypeIds` is empty. */
  isVerified: boolean
}

export const DATA_RECIPIENTS = [
  'foreign-actor',
  'federal-government',
  'state-government',
  'law-enforcement',
  'ai-developer',
] as const
export type DataRecipient = (typeof DATA_RECIPIENTS)[number]

export interface RegistryEvidence extends Evidence {
  legalName: string
  /** Those to whom the broker declared selling or sharing data. */
  recipients: DataRecipient[]
  deletionRequests: { year: number; receivedCount: number; deniedCount: number } | null
}

/** The part of a company's record that no list needs; it loads on first use. */
export interface CompanyDetails {
  /** Preconditions and consequences, in guide markup. */
  warnings?: string[]
  /** The wider account that a deletion closes, such as "Microsoft". */
  parentAccount?: string
  requestSubject?: string
  requestDetail?: string
  policy?: PolicyEvidence
  registry?: RegistryEvidence
  trackers?: Evidence
  /** Newest first. */
  breaches?: BreachEvidence[]
}
