export const LAWS = ['gdpr', 'ccpa'] as const
export type Law = (typeof LAWS)[number]

export const LETTER_KINDS = ['erasure', 'no-reply', 'refused', 'id-requested', 'complaint'] as const
export type LetterKind = (typeof LETTER_KINDS)[number]

export const TEMPLATE_KINDS = [...LETTER_KINDS, 'broker-erasure'] as const
export type TemplateKind = (typeof TEMPLATE_KINDS)[number]

export interface RightsSummary {
  law: Law
  title: string
  paragraphs: string[]
  responseDays: number
}

export interface RequestTemplate {
  law: Law
  kind: TemplateKind
  subject: string
  body: string
}

export interface Authority {
  id: string
  law: Law
  name: string
  /** English name of the country. */
  country: string
  /** The state, where a country has one authority per state. */
  region: string | null
  /** The https complaint form. */
  formUrl: string | null
  email: string | null
}
