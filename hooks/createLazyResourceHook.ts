import { useEffect, useSyncExternalStore } from 'react';

type ResourceState<Value> = { value: Value | null; hasFailed: boolean };

export type LazyResource<Value> = ResourceState<Value> & { retry: () => void };

/** Creates a hook that runs `loadValue` once, after the first mount, and shares its result. */
export function createLazyResourceHook<Value>(loadValue: () => Promise<Value>) {
  const listeners = new Set<() => void>();
  let resource: LazyResource<Value> = { value: null, hasFailed: false, retry: loadResource };
  let activeLoad: Promise<void> | null = null;

  function setState(state: ResourceState<Value>) {
    activeLoad = null;
    resource = { ...resource, ...state };
    listeners.forEach((listener) => listener());
  }

  async function loadResource() {
    if (resource.value !== null) return;
    activeLoad ??= loadValue().then(
      (value) => setState({ value, hasFailed: false }),
      () => setState({ value: null, hasFailed: true }),
    );
    await activeLoad;
  }

  function subscribeToResource(listener: () => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function useLazyResource(): LazyResource<Value> {
    useEffect(() => void loadResource(), []);
    return useSyncExternalStore(subscribeToResource, () => resource);
  }

  return Object.assign(useLazyResource, { preload: loadResource });
}
