import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));

// Timers are fake, so this is app time: room for a few rounds of polling.
configure({ asyncUtilTimeout: 20_000 });
