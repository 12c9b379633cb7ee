import type { BreachEvidence } from '@/core/domain/evidence/evidence.types'
import { compareText } from '@/core/domain/text/text.fold'

import type { Breach } from '../records/imported.schema'

/** Have I Been Pwned data classes. Partial card and ID numbers do not document a type. */
const DATA_CLASSES_BY_DATA_TYPE_ID: Record<string, string[]> = {
  'usage-activity': ['Website activity', 'Login histories', 'Device usage tracking data'],
  'device-info': [
    'Browser user agent details',
    'Device information',
    'Device serial numbers',
    'IMEI numbers',
    'MAC addresses',
  ],
  'ip-address': ['IP addresses'],
  email: ['Email addresses', 'Recovery email addresses'],
  name: ['Names'],
  phone: ['Phone numbers'],
  'approximate-location': ['Geographic locations'],
  'postal-address': ['Physical addresses'],
  'birth-date': ['Dates of birth', 'Partial dates of birth', 'Ages', 'Age groups'],
  gender: ['Genders'],
  'photos-videos': ['Photos', 'Profile photos'],
  audio: ['Audio recordings'],
  messages: ['Private messages', 'Chat logs', 'SMS messages'],
  contacts: ['Address book contacts'],
  'purchase-history': ['Purchases', 'Payment histories', 'Financial transactions'],
  'employment-education': [
    'Employers',
    'Job titles',
    'Occupations',
    'Education levels',
    'Academic records',
  ],
  'precise-location': ['Latitude and longitude pairs'],
  'payment-details': [
    'Credit cards',
    'Credit card CVV',
    'Bank account numbers',
    'Bank card numbers',
  ],
  'financial-profile': [
    'Income levels',
    'Net worths',
    'Credit scores',
    'Credit status information',
    'Financial investments',
    'Loan information',
  ],
  'government-id': [
    'Government issued IDs',
    'Passport numbers',
    'Social security numbers',
    "Driver's licenses",
  ],
  biometrics: ['Biometric data'],
  health: ['Personal health data', 'HIV statuses', 'Disabilities', 'Fitness levels'],
  'sexual-orientation': ['Sexual orientations', 'Sexual fetishes'],
  'beliefs-ethnicity': ['Ethnicities', 'Races', 'Religions', 'Political views'],
}

function listExposedDataTypeIds(exposedData: string[]): string[] {
  return Object.entries(DATA_CLASSES_BY_DATA_TYPE_ID)
    .filter(([, dataClasses]) => dataClasses.some((dataClass) => exposedData.includes(dataClass)))
    .map(([dataTypeId]) => dataTypeId)
}

/** Returns the evidence of `breaches`, which are name and record pairs, newest first. */
export function buildBreachEvidence(breaches: [string, Breach][]): BreachEvidence[] | undefined {
  if (breaches.length === 0) return undefined
  return breaches
    .map(([name, { title, date, accountCount, exposedData, isVerified }]) => ({
      name,
      title,
      date,
      accountCount,
      exposedData,
      isVerified,
      dataTypeIds: isVerified ? listExposedDataTypeIds(exposedData) : [],
    }))
    .sort((left, right) => compareText(right.date, left.date))
}
