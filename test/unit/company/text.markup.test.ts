import { parseMarkup } from '@/core/domain/text/text.markup'

describe('parseMarkup', () => {
  it('splits text, bold labels and https links', () => {
    expect(parseMarkup('Tap **Close** on [this page](https://example.com/a).')).toEqual([
      { type: 'text', text: 'Tap ' },
      { type: 'bold', text: 'Close' },
      { type: 'text', text: ' on ' },
      { type: 'link', text: 'this page', url: 'https://example.com/a' },
      { type: 'text', text: '.' },
    ])
  })

  it.each(['[page](http://example.com)', '[page](tel:0)', '**unclosed', '<b>tag</b>'])(
    'leaves %j as plain text',
    (text) => {
      expect(parseMarkup(text)).toEqual([{ type: 'text', text }])
    }
  )
})
