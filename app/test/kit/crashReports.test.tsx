import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { PreferencesProvider } from '../../src/contexts/PreferencesContext';
import { ErrorBoundary } from '../../src/navigation/ErrorBoundary';
import { reportError, startCrashReports } from '../../src/utils/crashReports';

const mockConfig = { extra: { crashReports: {} } };
const mockFirebase = { loaded: false, recordError: jest.fn(), onCrash: jest.fn() };

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {
    get expoConfig() {
      return mockConfig;
    },
  },
}));
jest.mock('@react-native-firebase/crashlytics', () => {
  mockFirebase.loaded = true;
  return {
    // As the real one does, it takes over uncaught errors when it is first asked for.
    getCrashlytics: () => (globalThis as any).ErrorUtils.setGlobalHandler(mockFirebase.onCrash),
    recordError: (_, error) => mockFirebase.recordError(error),
  };
});

const SECRETS = ['334,547,779', 'mina@example.com', 'tok_Zx81kQ', 'Nest egg'];

function errorWithSecrets() {
  const error = new TypeError(`Bad total ₩${SECRETS[0]} for ${SECRETS[1]}\n    at Nest egg (${SECRETS[1]}:1:2)`);
  return Object.assign(error, { config: { headers: { authorization: `Bearer ${SECRETS[2]}` } }, cause: SECRETS[3] });
}

function expectNoSecrets(error: Error) {
  const sent = JSON.stringify(error, Object.getOwnPropertyNames(error));
  expect(SECRETS.filter((secret) => sent.includes(secret))).toEqual([]);
}

const settled = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => {
  mockFirebase.recordError.mockReset();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test("without Firebase's config file, Crashlytics is never loaded", async () => {
  startCrashReports();
  reportError(new Error('anything'));
  await settled();
  expect(mockFirebase.loaded).toBe(false);
});

describe('with Firebase', () => {
  beforeAll(() => {
    mockConfig.extra.crashReports = { ios: true, android: true };
    startCrashReports();
  });

  test('a report has the type and the stack, and no amount, e-mail address, token or name', async () => {
    reportError(errorWithSecrets());
    reportError(SECRETS.join());
    expect(mockFirebase.recordError).not.toHaveBeenCalled();
    await settled();

    const [[first], [second]] = mockFirebase.recordError.mock.calls;
    expect(first.message).toBe('TypeError');
    expect(first.stack).toContain('at errorWithSecrets');
    [first, second].forEach(expectNoSecrets);
  });

  test('nor has a crash in a release build', () => {
    const globals = globalThis as any;
    globals.__DEV__ = false;
    globals.ErrorUtils.getGlobalHandler()(errorWithSecrets(), true);
    globals.__DEV__ = true;

    const [[sent, fatal]] = mockFirebase.onCrash.mock.calls;
    expect(fatal).toBe(true);
    expectNoSecrets(sent);
  });

  test('a report that cannot be sent is dropped', async () => {
    mockFirebase.recordError.mockImplementation(() => {
      throw new Error('unreachable');
    });
    reportError(new Error('anything'));
    await settled();
    expect(mockFirebase.recordError).toHaveBeenCalledTimes(1);
  });

  test('a screen that fails is reported, and there is a way back', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    let broken = true;
    function Fragile() {
      if (broken) throw errorWithSecrets();
      return <Text>Working again</Text>;
    }
    render(
      <PreferencesProvider>
        <ErrorBoundary>
          <Fragile />
        </ErrorBoundary>
      </PreferencesProvider>,
    );
    const wayBack = await screen.findByRole('button', { name: 'Back to Home' }, { timeout: 60_000 });
    broken = false;
    fireEvent.press(wayBack);
    expect(screen.getByText('Working again')).toBeOnTheScreen();
    expectNoSecrets(mockFirebase.recordError.mock.calls[0][0]);
  });
});
