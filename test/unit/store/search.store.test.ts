import { createSearchStore } from '@/shared/store/search.store'

it('toggles each difficulty independently', () => {
  const store = createSearchStore()
  const { toggleFilter } = store.getState()
  toggleFilter('difficulties', 'easy')
  toggleFilter('difficulties', 'hard')
  toggleFilter('difficulties', 'impossible')
  toggleFilter('difficulties', 'easy')
  expect(store.getState().filters.difficulties).toEqual(['hard', 'impossible'])
})

it('replaces the query and filters with a filter from Insights', () => {
  const store = createSearchStore()
  store.getState().setQuery('acme')
  store.getState().toggleFilter('difficulties', 'easy')
  store.getState().resetSearch({ dataTypeIds: ['email'] })
  expect(store.getState()).toMatchObject({
    query: '',
    filters: { difficulties: [], categories: [], dataTypeIds: ['email'] },
  })
})
