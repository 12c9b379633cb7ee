import {
  compareCompanies,
  reserveKeyboardSpace,
  scrollToHeading,
  searchCatalog,
  tapControl,
  typeText,
  type Scenario,
} from './steps'

const openCompare = tapControl('Compare')
const fillSender = [
  typeText('Full name', 'Your Name'),
  typeText('Account email or username', 'me@example.com'),
]

export const CATALOG_SCENARIOS: Record<string, Scenario> = {
  'catalog-default': ['/'],
  'catalog-searching': ['/', searchCatalog('spo')],
  'catalog-filtered': ['/', tapControl('Easy', 'checkbox'), tapControl('Medium', 'checkbox')],
  'catalog-filter-sheet': ['/', tapControl('More filters'), tapControl('Dating', 'checkbox')],
  'catalog-no-match': ['/', searchCatalog('qqqzzz')],
  'catalog-suggestions': ['/', searchCatalog('facebok')],
  'catalog-directory-match': ['/', searchCatalog('sparkasse')],
  'catalog-tray-1': ['/', compareCompanies('Uber')],
  'catalog-tray-2': ['/', compareCompanies('Uber', 'Facebook')],
  'catalog-tray-3': ['/', compareCompanies('Uber', 'Facebook', 'Spotify')],
  'catalog-tray-limit': ['/', compareCompanies('Uber', 'Facebook', 'Spotify', 'Strava')],
  'catalog-in-cleanup': ['/?sample=mixed', searchCatalog('face')],
  'catalog-estimated': ['/', tapControl(/^Sorted by/)],

  'company-documented': ['/company/strava'],
  'company-guide': ['/company/spotify', scrollToHeading('How to leave')],
  'company-rights': [
    '/company/spotify',
    tapControl('More about GDPR'),
    scrollToHeading('Your rights'),
  ],
  'company-estimated': ['/company/abebooks'],
  'company-breached': ['/company/linkedin', scrollToHeading('Data breaches')],
  'company-broker': ['/company/acxiom', scrollToHeading('A registered data broker')],
  'company-impossible': ['/company/wikipedia', scrollToHeading('How to leave')],
  'company-parent-account': ['/company/teams'],
  'company-no-url': ['/company/shopee', scrollToHeading('How to leave')],
  'company-no-email': ['/company/4pda', scrollToHeading('How to leave')],
  'company-in-cleanup': ['/company/strava', tapControl('Add to cleanup')],
  'company-score-sheet': ['/company/abebooks', tapControl(/^About this score/)],
  'company-data-type-sheet': ['/company/linkedin', tapControl('Email address')],
  'company-url-refused': ['/company/strava?fault=url-refused', tapControl('Open deletion page')],
  'company-unknown': ['/company/unknown-id'],

  'compare-2': ['/', compareCompanies('Uber', 'Spotify'), openCompare],
  'compare-3': ['/', compareCompanies('Uber', 'Facebook', 'Spotify'), openCompare],
  'compare-estimated-long-names': [
    '/',
    compareCompanies('Global Source Data', 'Stack Overflow', 'AbeBooks'),
    openCompare,
  ],

  'composer-blank': ['/request/spotify'],
  'composer-filled': ['/request/spotify', tapControl('CCPA', 'tab'), ...fillSender],
  'composer-keyboard': ['/request/spotify', reserveKeyboardSpace, ...fillSender],
  'composer-broker': ['/request/acxiom'],
  'composer-requirements': [
    '/request/123rf',
    (page) => page.getByText('Add anything missing').scrollIntoViewIfNeeded(),
  ],
  'composer-no-email': ['/request/4pda'],
  'composer-invalid-email': [
    '/request/4pda',
    typeText('Send to', 'privacy@'),
    tapControl('Send by email'),
  ],
  'composer-no-mail-app': ['/request/spotify?fault=no-mail-app', tapControl('Send by email')],
  'composer-mark-requested': ['/request/spotify', tapControl('Send by email')],
  'composer-discard': ['/request/spotify', ...fillSender, tapControl('Cancel')],

  'insights-default': ['/insights'],
  'insights-most-invasive': ['/insights', scrollToHeading('Most invasive')],
  'insights-to-difficulty': ['/insights', tapControl(/^Impossible:/)],
  'insights-to-data-type': ['/insights', tapControl(/^Cookies:/)],
  'insights-to-company': ['/insights', tapControl(/to leave, risk/)],
  'insights-to-all': ['/insights', tapControl('See all')],
}
