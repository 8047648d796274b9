import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '@/Root';
import { createStubFoodSource } from '@/test/support/stubFoodSource';

// Add `failure: 'unreachable'` or `failure: 'busy'` to see the offline states.
const foodSource = createStubFoodSource({ delayMs: 300 });

function DevApp() {
  return <Root foodSource={foodSource} />;
}

registerRootComponent(DevApp);
