import { storedItems } from './fakeAsyncStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: jest.requireActual('./fakeAsyncStorage').fakeAsyncStorage,
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

beforeEach(() => storedItems.clear());
