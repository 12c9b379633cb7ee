import { inspect } from 'node:util'
import * as fc from 'fast-check'
import Papa from 'papaparse'
import { EXPORTS_BY_FORMAT, SENTINEL } from '../../fixtures/logins'
import { captureError, parseText } from './login.support'

const PARAMETERS = { seed: 20250101, numRuns: 2000 }

const byteArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('",;\t\r\n\\{}[]')))
const spliceArbitrary = fc.record({
  offset: fc.nat(),
  deleteCount: fc.nat(4),
  insertedBytes: fc.array(byteArbitrary, { maxLength: 4 }),
})
const exportArbitrary = fc.constantFrom(...Object.values(EXPORTS_BY_FORMAT))

const mutatedExportArbitrary = fc
  .tuple(exportArbitrary, fc.array(spliceArbitrary, { minLength: 1, maxLength: 3 }))
  .map(([bytes, splices]) => {
    const mutatedBytes = [...bytes]
    for (const { offset, deleteCount, insertedBytes } of splices) {
      mutatedBytes.splice(offset % bytes.length, deleteCount, ...insertedBytes)
    }
    return Uint8Array.from(mutatedBytes)
  })

const truncatedExportArbitrary = fc
  .tuple(exportArbitrary, fc.nat())
  .map(([bytes, offset]) => bytes.subarray(0, offset % bytes.length))

describe('parseLoginExport properties', () => {
  it.each<[string, fc.Arbitrary<Uint8Array | string>]>([
    ['arbitrary bytes', fc.uint8Array({ maxLength: 500, size: 'max' })],
    ['arbitrary JSON', fc.json()],
    ['mutated exports', mutatedExportArbitrary],
    ['truncated exports', truncatedExportArbitrary],
  ])('returns a result or a LoginExportError without file content for %s', (_, arbitrary) => {
    const property = fc.property(arbitrary, (input) => {
      expect(inspect(captureError(input), { showHidden: true })).not.toMatch(SENTINEL)
    })
    fc.assert(property, PARAMETERS)
  })

  it('returns the same login for any password, note and delimiter', () => {
    const secretArbitrary = fc.array(byteArbitrary).map((codes) => String.fromCharCode(...codes))
    const delimiterArbitrary = fc.constantFrom(',', ';', '\t')
    const property = fc.property(
      secretArbitrary,
      secretArbitrary,
      delimiterArbitrary,
      (password, note, delimiter) => {
        const row = { note, url: 'https://example.com', password, username: 'user' }
        expect(parseText(Papa.unparse([row], { delimiter }))).toEqual([
          { hostname: 'example.com', username: 'user' },
        ])
      }
    )
    fc.assert(property, PARAMETERS)
  })

  it('returns no sentinel from a CSV export with an inserted quote', () => {
    const csvTexts = Object.entries(EXPORTS_BY_FORMAT)
      .filter(([format]) => format.endsWith('CSV'))
      .map(([, bytes]) => new TextDecoder().decode(bytes))
    const property = fc.property(fc.constantFrom(...csvTexts), fc.nat(), (text, offset) => {
      const index = offset % text.length
      const mutatedText = `${text.slice(0, index)}"${text.slice(index)}`
      expect(inspect(captureError(mutatedText) ?? parseText(mutatedText))).not.toMatch(SENTINEL)
    })
    fc.assert(property, PARAMETERS)
  })
})
