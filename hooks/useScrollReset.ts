import { useRef } from 'react';
import type { ScrollView } from 'react-native';

export function useScrollReset() {
  const scrollRef = useRef<ScrollView>(null);
  return { scrollRef, scrollToTop: () => scrollRef.current?.scrollTo({ y: 0 }) };
}
