import {act, renderHook} from '@testing-library/react-native';
import {createStore} from 'zustand/vanilla';
import {useBatchedStore} from './useBatchedStore';

function renderHitCount() {
  const store = createStore(() => ({hitCount: 0, missCount: 0}));
  const renderedCounts = [];
  renderHook(() =>
    renderedCounts.push(useBatchedStore(store, state => state.hitCount)),
  );
  return {store, renderedCounts};
}

it('renders the latest of several changes', () => {
  const {store, renderedCounts} = renderHitCount();
  act(() => [1, 2, 3].forEach(hitCount => store.setState({hitCount})));
  expect(renderedCounts).toEqual([0, 3]);
});

it('does not render for a change outside the selection', () => {
  const {store, renderedCounts} = renderHitCount();
  act(() => store.setState({missCount: 1}));
  expect(renderedCounts).toEqual([0]);
});
