import {
  chooseFile,
  dragRow,
  scrollToHeading,
  swipeRow,
  tapControl,
  typeText,
  type Scenario,
} from './steps'

const MIXED_LIST = '/cleanup?sample=mixed'
const OVERDUE_ITEM = '/item/custom.example.com?sample=mixed'
const REFUSED_ITEM = '/item/custom.example.org?sample=mixed'

const EXPORTED_HOSTS = [
  'uber.com',
  'facebook.com',
  'linkedin.com',
  'spotify.com',
  'abebooks.com',
  'gls.de',
  'example.net',
]
const LOGIN_EXPORT = [
  'url,username,password',
  ...EXPORTED_HOSTS.map((host) => `https://${host}/,me@example.com,secret`),
].join('\n')

const importLogins = chooseFile('Choose the file', LOGIN_EXPORT)
const openCountries = [tapControl('File a complaint'), tapControl('Choose your country')]

export const CLEANUP_SCENARIOS: Record<string, Scenario> = {
  'cleanup-empty': ['/cleanup'],
  'cleanup-mixed': [MIXED_LIST],
  'cleanup-large': ['/cleanup?sample=large'],
  'cleanup-requested': [MIXED_LIST, scrollToHeading('Requested')],
  'cleanup-add-sheet': [MIXED_LIST, tapControl('Add accounts')],
  'cleanup-mid-swipe': [MIXED_LIST, dragRow(/^Tinder/, -120)],
  'cleanup-undo': [MIXED_LIST, swipeRow(/^Tinder/, 'left')],
  'cleanup-remove': [MIXED_LIST, swipeRow(/^Tinder/, 'right')],
  'cleanup-all-deleted': ['/cleanup?sample=finished'],
  'cleanup-permission-denied': [`${MIXED_LIST}&fault=permission-denied`],
  'cleanup-save-failed': [`${MIXED_LIST}&fault=write-fails`, swipeRow(/^Tinder/, 'left')],
  'cleanup-reset-prompt': ['/?sample=corrupt'],
  'cleanup-corrupt': ['/cleanup?sample=corrupt', tapControl('Not now')],
  'cleanup-read-failed': ['/cleanup?fault=read-fails', tapControl('Not now')],
  'cleanup-newer-version': ['/cleanup?sample=newer-version', tapControl('Not now')],

  'item-todo': ['/item/facebook?sample=mixed'],
  'item-requested': ['/item/airbnb?sample=mixed'],
  'item-no-law': ['/item/strava?sample=mixed'],
  'item-deleted': ['/item/duolingo?sample=mixed'],
  'item-overdue': [OVERDUE_ITEM],
  'item-history': [REFUSED_ITEM, scrollToHeading('History')],
  'item-date-picker': ['/item/facebook?sample=mixed', tapControl(/^Remind me on/)],
  'item-future-date': [
    OVERDUE_ITEM,
    tapControl(/^Requested on/),
    typeText('Date', '2099-01-01'),
    tapControl('Done'),
    scrollToHeading('Request'),
  ],
  'item-notes-limit': [
    '/item/facebook?sample=mixed',
    typeText('Notes', 'Called again, no answer. '.repeat(40)),
    scrollToHeading('Notes'),
  ],

  'letter-follow-up': [OVERDUE_ITEM, tapControl('Write a follow-up')],
  'letter-complaint-country': [OVERDUE_ITEM, ...openCountries],
  'letter-complaint-gdpr': [
    OVERDUE_ITEM,
    ...openCountries,
    tapControl('Germany'),
    tapControl('Berlin'),
  ],
  'letter-complaint-ccpa': [REFUSED_ITEM, tapControl('File a complaint')],

  'add-company-blank': ['/add-company'],
  'add-company-directory': ['/add-company', typeText('Company name', 'spark')],
  'add-company-errors': [
    '/add-company',
    typeText('Website', 'not a site'),
    typeText('Privacy or support email', 'privacy@'),
    tapControl('Add to cleanup'),
  ],

  'find-start': ['/find-accounts'],
  'find-popular': ['/find-accounts/popular?sample=mixed', tapControl('Instagram', 'checkbox')],
  'find-instructions': ['/find-accounts/import'],
  'find-progress': [
    '/find-accounts/import',
    (page) => Promise.all([page.waitForEvent('filechooser'), tapControl('Choose the file')(page)]),
  ],
  'find-error': ['/find-accounts/import', chooseFile('Choose the file', '{"encrypted":true}')],
  'find-results': [
    '/find-accounts/import?sample=mixed',
    importLogins,
    tapControl(/^Uber/, 'checkbox'),
  ],
  'find-results-custom': [
    '/find-accounts/import',
    importLogins,
    tapControl('Select all'),
    scrollToHeading('Choose what to close'),
    scrollToHeading('Not in the catalog'),
  ],

  'guided-item': ['/start-cleanup?sample=mixed'],
  'guided-finished': ['/start-cleanup?sample=mixed', tapControl('Deleted'), tapControl('Skip')],
}
