import { recordError } from '@react-native-firebase/crashlytics';
import { render } from '@testing-library/react-native';
import { CrashRelay } from '@/components/shell/CrashRelay';
import { startCrashReports } from '@/platform/crash-reports';

const mockCrashHandler = jest.fn();

// As the library does, the stand-in installs its handler when it is first asked for.
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => global.ErrorUtils.setGlobalHandler(mockCrashHandler),
  recordError: jest.fn(),
}));

const SECRET = 'parent@example.jp at 35.6909,139.7002';

let trackedRejections;
let reportError;
beforeEach(() => {
  jest.clearAllMocks();
  global.HermesInternal = { enablePromiseRejectionTracker: (options) => (trackedRejections = options) };
  reportError = startCrashReports();
});

function expectAnonymous(report, name) {
  expect(report.name).toBe(name);
  expect(JSON.stringify(report, Object.getOwnPropertyNames(report))).not.toMatch(/example\.jp|35\.69/);
}

test('an uncaught error reaches Crashlytics as fatal, with its stack but not its message or cause', () => {
  ErrorUtils.reportFatalError(new TypeError(SECRET, { cause: SECRET }));
  const [report, fatal] = mockCrashHandler.mock.lastCall;
  expectAnonymous(report, 'TypeError');
  expect(report.stack).toContain('crash-reports.test');
  expect(fatal).toBe(true);
});

test('an error that the app survived is recorded without what hangs on it', () => {
  reportError(Object.assign(new RangeError(SECRET), { url: SECRET }));
  expectAnonymous(recordError.mock.lastCall[1], 'RangeError');
});

test('a rejection that nobody handles is recorded, whatever its reason is', () => {
  expect(trackedRejections.allRejections).toBe(true);
  trackedRejections.onUnhandled(1, SECRET);
  expectAnonymous(recordError.mock.lastCall[1], 'Error');
});

test('a failure to draw outside the router is thrown again where the global handler hears it', () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Broken = () => {
    throw new TypeError(SECRET);
  };
  render(<Broken />, { wrapper: CrashRelay });
  expect(() => jest.runAllTimers()).toThrow(TypeError);
});
