// Import only through useDataModule, which keeps all of this out of the first-screen bundle.
export { DataSection } from './DataSection';
export { ImportFlow } from './ImportFlow';
