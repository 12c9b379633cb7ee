import type { ImportErrorCode } from './hooks/useLoginImport'

export const IMPORT_ERROR_TEXTS: Record<ImportErrorCode, { title: string; message: string }> = {
  empty: { title: 'This file is empty', message: 'Export your passwords again.' },
  encrypted: {
    title: 'This export is encrypted',
    message: 'Export again without a password, as CSV if you can.',
  },
  'no-url-column': {
    title: 'No website column in this file',
    message: 'Offboard needs a column named URL, Web Site or login_uri.',
  },
  unsupported: {
    title: "This isn't a password export",
    message: 'Choose a CSV, JSON, ZIP or 1PUX file from your password manager.',
  },
  'too-large': {
    title: 'This file is too large',
    message: 'The limit is 25 MB, unpacked. Export as CSV, without attachments.',
  },
  malformed: {
    title: 'This file is damaged or cut short',
    message: 'Export your passwords again.',
  },
  'unsupported-encoding': {
    title: 'This file is saved as UTF-16',
    message: 'Save it as CSV UTF-8, or export it again.',
  },
  'no-logins': {
    title: 'No website logins in this file',
    message: 'Notes, cards, apps and local addresses are skipped.',
  },
  unreadable: {
    title: "This file couldn't be read",
    message: 'Save it to this phone, then try again.',
  },
}

/** Steps are in guide markup. */
export const EXPORT_STEPS = {
  Chrome: ['Open **Google Password Manager**, then **Settings**.', 'Choose **Export passwords**.'],
  Apple: [
    'In the iPhone **Settings**, open **Apps**, then **Safari**.',
    'Choose **Export**, with only **Passwords** selected.',
  ],
  Firefox: [
    'On a computer, open the menu, then **Passwords**.',
    'In its **…** menu choose **Export Passwords**.',
  ],
  Bitwarden: [
    'Open **Settings**, then **Vault**.',
    'Choose **Export vault**, as **.csv** or unencrypted **.json**.',
  ],
  '1Password': [
    'In the app on a computer, open the **File** or **…** menu.',
    'Choose **Export**, your account, then **CSV** or **1PUX**.',
  ],
  LastPass: ['In your vault on a computer, open **Advanced Options**.', 'Choose **Export**.'],
  KeePass: [
    'On a computer, open the **File** or **Database** menu.',
    'Choose **Export**, then **KeePass CSV (1.x)** or **CSV File**.',
  ],
  'Proton Pass': [
    'On a computer, open **Settings**, then **Export**.',
    'Pick **CSV**, or **ZIP** without encryption.',
  ],
  Dashlane: [
    'Open **Settings**, then **General**.',
    'Choose **Export data to CSV**. You only need **credentials.csv**.',
  ],
  NordPass: [
    'On a computer, open **Settings**.',
    'Under **Import and Export**, choose **Export Items**.',
  ],
} satisfies Record<string, string[]>

export type PasswordManager = keyof typeof EXPORT_STEPS
