import { localDayOf } from '@fire/core';
import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../App';
import { resetStandIns } from './standIns/platformModule';

const PATIENT = { timeout: 60_000 };

const press = async (name: string | RegExp, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }, PATIENT));
const fill = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENT), text);
const see = (text: string | RegExp) => screen.findAllByText(text, {}, PATIENT);
const openTab = async (name: string) => userEvent.press(await screen.findByLabelText(name, {}, PATIENT));
const expectNetWorth = (text: string) =>
  waitFor(() => expect(screen.getByTestId('net-worth')).toHaveTextContent(text), PATIENT);

async function signUpWithAccount() {
  await press('New here? Sign up');
  await fill('E-mail', 'mina@example.com');
  await fill('Password', 'correct horse');
  await press('Sign up');
  await fill('Display name', 'Mina');
  await press('Korean won (₩)', 'radio');
  await press('Get started');
  await expectNetWorth('₩0');

  await press('Add your first account');
  await fill('Name', 'Main brokerage');
  await press('Save');
  await screen.findByRole('button', { name: 'Add a transaction' }, PATIENT);
}

async function startBuyingSpy() {
  await press('Add a transaction');
  await press(/^Symbol:/);
  await fill('Search by symbol or name', 'SPY');
  await press(/SPDR S&P 500/);
  await fill('Quantity', '10');
  await fill('Price', '500');
}

test('a new user signs up, adds an account, buys, and sees their net worth, also offline after a restart', async () => {
  const { backend } = resetStandIns();
  const app = render(<App />);
  await signUpWithAccount();
  await startBuyingSpy();

  await press(/^Date:/);
  const picker = screen.UNSAFE_getByType('DateTimePicker' as any);
  expect(localDayOf(picker.props.maximumDate)).toBe(localDayOf(new Date()));
  fireEvent(picker, 'valueChange', {}, new Date(2024, 1, 29, 23, 30));
  if (Platform.OS === 'ios') await press('Done');
  await see('29 Feb 2024');
  await press('Save');

  // 10 shares at the stand-in's $512.30, and 1,400 won to the dollar.
  await expectNetWorth('₩7,172,200');
  for (const [tab, text] of [
    ['Assets', /Main brokerage/],
    ['Budget', 'Income'],
    ['Tools', 'Backtest'],
    ['Settings', 'Everything is on the server'],
  ]) {
    await openTab(tab);
    await see(text);
  }

  app.unmount();
  backend.offline = true;
  render(<App />);
  await expectNetWorth('₩7,172,200');
  await see('offline');
});

test('a goal is set and drawn', async () => {
  resetStandIns();
  render(<App />);
  await signUpWithAccount();
  await press('Set your goal');
  await fill('Target amount', '1,000,000');
  await fill('Current assets', '100000');
  await fill('Monthly investment', '10000');
  await fill('Annual return', '7');
  await press('Save');
  await press(/70 months/);

  const [chart] = await screen.findAllByRole('adjustable', { name: /lowest/ }, PATIENT);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(screen.getByTestId('chart-readout')).toHaveTextContent(/₩1,\d{3},\d{3}/);
});
