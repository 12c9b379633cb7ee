import type { Law } from '../request/request.types'

export const DIFFICULTIES = ['easy', 'medium', 'hard', 'impossible'] as const
export type Difficulty = (typeof DIFFICULTIES)[number]

export const CATEGORIES = [
  'AI tools',
  'Business',
  'Community',
  'Data broker',
  'Dating',
  'Design & photos',
  'Developer tools',
  'Devices & telecom',
  'Education',
  'Events',
  'Finance',
  'Food',
  'Gaming',
  'Health & fitness',
  'Home & local',
  'Hosting',
  'Jobs',
  'Messaging',
  'Music',
  'News & books',
  'Productivity',
  'Security',
  'Shopping',
  'Social',
  'Transport',
  'Travel',
  'Video',
  'Other',
] as const
export type Category = (typeof CATEGORIES)[number]

export type Tier = 1 | 2 | 3 | 4 | 5
export type RiskBand = 'low' | 'moderate' | 'high'

export interface DataType {
  id: string
  label: string
  tier: Tier
  /** What the data is. */
  description: string
  /** Why it matters to the user. */
  impact: string
}

export interface Company {
  id: string
  name: string
  category: Category
  /** The primary host; also the first element of `domains`. */
  domain: string
  domains: string[]
  dataTypeIds: string[]
  /** The subset of `dataTypeIds` that has no source. */
  estimatedDataTypeIds: string[]
  difficulty: Difficulty
  /** Guide markup: `**label**` and `[text](https://…)`. */
  difficultyNotes: string
  /** Guide markup, as in `difficultyNotes`. */
  steps: string[]
  /** False when `steps` are the general ones for the company's deletion route. */
  hasSpecificGuide: boolean
  deletionUrl: string | null
  privacyEmail: string | null
  riskScore: number
  jurisdictions: Law[]
  isPopular: boolean
}

export interface CompanyLogo {
  /** SVG path data in a 24 × 24 view box. */
  path: string
  backgroundColor: string
  glyphColor: string
}

/** A directory entry: a privacy address, with no score or guide. */
export interface Contact {
  name: string
  domain: string
  privacyEmail: string
}
