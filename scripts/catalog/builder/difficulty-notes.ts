import type { Listing } from './listings'

const GENERAL_NOTES: Record<Listing['difficulty'], string> = {
  easy: 'You can delete the account yourself in a few steps.',
  medium: 'You can delete the account, but it takes some extra steps.',
  hard: 'You have to ask the company to delete the account.',
  limited: 'It deletes accounts only where a privacy law requires it.',
  impossible: 'There is no known way to delete the account fully.',
}
const BROKER_NOTE = 'There is no account to close. You have to ask it to delete your data.'
const RESIDENCE_NOTE = 'Expect to be asked for proof of residence.'

export function getDifficultyNotes({ difficulty, profile }: Listing): string {
  if (!profile) return BROKER_NOTE
  const notes = profile.difficultyNotes ?? GENERAL_NOTES[difficulty]
  const needsResidenceNote = difficulty === 'limited' && !/proof of residence/i.test(notes)
  return needsResidenceNote ? `${notes} ${RESIDENCE_NOTE}` : notes
}
