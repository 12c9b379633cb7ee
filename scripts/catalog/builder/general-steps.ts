import { parseHost } from '../addresses'
import type { Listing } from './listings'

export interface DeletionRoute extends Pick<
  Listing,
  'category' | 'difficulty' | 'domain' | 'deletionUrl' | 'websiteUrl' | 'deletionEmail'
> {
  privacyEmail: string | null
}

const CONFIRMATION_STEP = 'Keep the reply that confirms the deletion.'

function formatWebsite({ websiteUrl, domain }: DeletionRoute): string {
  return websiteUrl ? `[${parseHost(websiteUrl)}](${websiteUrl})` : domain
}

function formatLetterStep(condition: string, route: DeletionRoute): string {
  const action = route.privacyEmail
    ? 'send the letter by email'
    : 'copy the letter into a message to the company'
  return `${condition}, tap **Erasure request** and ${action}.`
}

function listLetterSteps(route: DeletionRoute, identifier: string): string[] {
  const composeSteps = ['Tap **Erasure request**.', `Add your name and ${identifier}.`]
  if (route.privacyEmail) {
    return [
      ...composeSteps,
      `Send the letter to ${route.privacyEmail}.`,
      `If the email bounces, look for a contact form on ${formatWebsite(route)}.`,
      CONFIRMATION_STEP,
    ]
  }
  return [
    ...composeSteps,
    'Copy the letter.',
    `Look for a contact form or support address on ${formatWebsite(route)}.`,
    'Send the letter there.',
    CONFIRMATION_STEP,
  ]
}

function listBrokerSteps(route: DeletionRoute): string[] {
  if (!route.deletionUrl) return listLetterSteps(route, 'an email address it may have for you')
  return [
    'Tap **Open deletion page** to see how this broker takes privacy requests.',
    'Follow its instructions to have your data deleted and to opt out of its sale.',
    formatLetterStep('If the page has no request form', route),
    CONFIRMATION_STEP,
  ]
}

function listSelfServiceSteps(route: DeletionRoute): string[] {
  return [
    route.deletionUrl
      ? 'Tap **Open deletion page**, and sign in if asked.'
      : `Sign in to your account, on ${formatWebsite(route)} or wherever you use it.`,
    'Look for the option to delete or close your account.',
    'Follow the prompts until the deletion is confirmed.',
    formatLetterStep('If you can’t find the option', route),
  ]
}

function listSupportPageSteps(route: DeletionRoute): string[] {
  return [
    'Tap **Open deletion page**, and sign in if asked.',
    'Use its instructions or contact options to ask for your account to be deleted.',
    formatLetterStep('If that doesn’t work', route),
    CONFIRMATION_STEP,
  ]
}

function listImpossibleSteps(route: DeletionRoute): string[] {
  return [
    route.deletionUrl
      ? 'Tap **Open deletion page** to check what the company offers now.'
      : `Check ${formatWebsite(route)} in case it has added a way to delete accounts.`,
    'Remove whatever personal details your account lets you edit.',
    formatLetterStep('If the GDPR or CCPA covers you', route),
    'Keep any reply, in case you want to complain about a refusal.',
  ]
}

/** Returns the steps for a company without a specific guide. */
export function listGeneralSteps(route: DeletionRoute): string[] {
  if (route.difficulty === 'impossible') return listImpossibleSteps(route)
  if (route.category === 'Data broker') return listBrokerSteps(route)
  const isSelfService = route.difficulty === 'easy' || route.difficulty === 'medium'
  if (isSelfService && (route.deletionUrl || !route.deletionEmail))
    return listSelfServiceSteps(route)
  if (route.deletionUrl && !route.deletionEmail) return listSupportPageSteps(route)
  return listLetterSteps(route, 'the email address or username of your account')
}
