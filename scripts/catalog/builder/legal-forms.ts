const LEGAL_FORMS = new Set(
  `& + a/s ab ag aps aör as bv co cokg corp corporation dac doo ead eg ek ev gag gbr gesmbh ggmbh gmbh
  haftungsbeschränkt inc incorporated kdör kft kg kgaa lda limited llc llp lp ltd mbb mbh nv ohg oy
  oyj oü plc pte pty sa sarl sas sasu sau sca se sl slu spa srl sro sàrl uab ug`.split(/\s+/)
)
const SPACED_LEGAL_FORM = / (e\. V\.|s\. r\. o\.|S\.[àá] r\.l\.|sp\. z o\.o\..*)$/i

function isLegalForm(word = ''): boolean {
  return LEGAL_FORMS.has(word.toLowerCase().replace(/[.,()]/g, ''))
}

/** Returns `legalName` without its trailing legal form, such as ", Inc." or "GmbH & Co. KG". */
export function removeLegalForm(legalName: string): string {
  const words = legalName.replace(SPACED_LEGAL_FORM, '').split(' ')
  while (words.length > 1 && isLegalForm(words.at(-1))) words.pop()
  return words.join(' ').replace(/[\s,–-]+$/, '')
}
