import { useNavigationState, useRoute } from '@react-navigation/native';

/**
 * Returns whether another tab is selected. A write waits for every subscribed query, so a hidden
 * tab skips its expensive ones. Under a pushed screen a tab is not hidden, and stays current.
 */
export function useIsTabHidden(): boolean {
  const { key } = useRoute();
  return useNavigationState(
    ({ type, routes, index }) => type === 'tab' && routes[index]?.key !== key,
  );
}
