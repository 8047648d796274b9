import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from './Root';
import { openFoodFactsSource } from './services/openFoodFacts/source';

function App() {
  return <Root foodSource={openFoodFactsSource} />;
}

registerRootComponent(App);
