import { useLocalSearchParams } from 'expo-router';

/** A link may repeat a parameter, in which case the first value counts. */
export function useRouteParam(name: string): string | undefined {
  const value = useLocalSearchParams()[name];
  return Array.isArray(value) ? value[0] : value;
}
