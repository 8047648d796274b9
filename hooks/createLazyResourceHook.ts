import { useEffect, useSyncExternalStore } from 'react';

type ResourceState<Value> = { value: Value | null; hasFailed: boolean };

export type LazyResource<Value> = ResourceState<Value> & { retry: () => void };

/** Creates a hook that runs `loadValue` once, after the first mount, and shares its result. */
export function createLazyResourceHook<Value>(loadValue: () => Promise<Value>) {
  const listeners = new Set<() => void>();
  let resource: LazyResource<Value> = { value: null, hasFailed: false, retry: startLoading };
  let isLoading = false;

  function setState(state: ResourceState<Value>) {
    isLoading = false;
    resource = { ...resource, ...state };
    listeners.forEach((listener) => listener());
  }

  function startLoading() {
    if (isLoading || resource.value !== null) return;
    isLoading = true;
    loadValue().then(
      (value) => setState({ value, hasFailed: false }),
      () => setState({ value: null, hasFailed: true }),
    );
  }

  function subscribeToResource(listener: () => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function useLazyResource(): LazyResource<Value> {
    useEffect(startLoading, []);
    return useSyncExternalStore(subscribeToResource, () => resource);
  }

  return Object.assign(useLazyResource, { preload: startLoading });
}
