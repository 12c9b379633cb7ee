/** What a blank value is replaced with. A placeholder without a prompt is optional. */
const BLANK_PROMPTS = {
  company: '[company name]',
  name: '[your name]',
  account: '[your account email or username]',
  date: '[date]',
  website: '[company website]',
  authority: '[name of the authority]',
  requestDate: '[date of your request]',
  timeline: '[what happened, with dates]',
  grounds: '',
  deadlineNote: '',
}

type Placeholder = keyof typeof BLANK_PROMPTS
export type TemplateValues = Partial<Record<Placeholder, string>>

export interface TemplateSegment {
  text: string
  isPrompt: boolean
}

const PLACEHOLDER_PATTERN = new RegExp(`\\{(${Object.keys(BLANK_PROMPTS).join('|')})\\}`)

/** Fills `template` in a single pass, so a value that contains a placeholder stays text. */
export function fillTemplate(template: string, values: TemplateValues): TemplateSegment[] {
  // `split` puts each captured placeholder name at an odd index.
  return template.split(PLACEHOLDER_PATTERN).map((part, index) => {
    if (index % 2 === 0) return { text: part, isPrompt: false }
    const placeholder = part as Placeholder
    const value = values[placeholder] ?? ''
    return value.trim() === ''
      ? { text: BLANK_PROMPTS[placeholder], isPrompt: true }
      : { text: value, isPrompt: false }
  })
}

export function joinSegments(segments: readonly TemplateSegment[]): string {
  return segments.map((segment) => segment.text).join('')
}
