// Keyboard avoidance, driven by the events that each platform sends.
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import { Screen } from '../../src/components/common';
import { en } from '../../src/locales/en';
import { openChat, openRide, serveRides } from '../rides/rideActions';
import {
  advanceTime,
  fakeApi,
  renderApp,
  renderWithProviders,
} from '../support/renderWithProviders';
import { buildBookedOffer, buildOwnOffer } from '../support/rideFixtures';
import { openTab, pressButton } from '../support/userActions';
import { TEST_USER } from '../support/userFixtures';

const WINDOW_HEIGHT = 844;
const KEYBOARD_TOP = 500;

/** Android sends only the `Did` events. */
async function emitKeyboardEvents(change: 'Show' | 'Hide') {
  const phases = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];
  const endCoordinates = {
    screenY: KEYBOARD_TOP,
    height: WINDOW_HEIGHT - KEYBOARD_TOP,
  };
  for (const phase of phases) {
    await act(async () =>
      DeviceEventEmitter.emit(`keyboard${phase}${change}`, { endCoordinates })
    );
  }
}

function focusInput(properties = {}) {
  const input = { blur: jest.fn(), focus: jest.fn(), ...properties };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  return input;
}

async function openFromProfile(buttonName) {
  await renderApp();
  await pressButton('Profile');
  await pressButton(buttonName);
}

function openOnboarding() {
  fakeApi.onGet('/me').reply(200, { ...TEST_USER, isOnboarded: false });
  return renderApp();
}

async function openOfferForm() {
  serveRides({ offer: buildOwnOffer() });
  await openRide();
  await pressButton('Edit ride');
}

afterEach(async () => {
  await emitKeyboardEvents('Hide');
  jest.restoreAllMocks();
});

describe.each(['ios', 'android'])('on %s', platform => {
  /** Returns the nearest view around `input` that avoids the keyboard, laid out to the window's bottom. */
  function layOutContainer(input) {
    let container = input;
    while (container.type !== KeyboardAvoidingView) {
      container = container.parent;
    }
    const view = container.findByType('View');
    fireEvent(view, 'layout', {
      persist: () => undefined,
      nativeEvent: { layout: { y: 0, height: WINDOW_HEIGHT } },
    });
    return view;
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test.each([
    ['Sign-in', () => renderApp({ sessionToken: undefined }), 'Work e-mail'],
    [
      'the place search',
      () => renderApp().then(() => pressButton('Where to?')),
      'Address, station or place',
    ],
    [
      'the station search',
      () => renderApp().then(() => openTab('Departures')),
      'Search stations',
    ],
    ['Onboarding', openOnboarding, 'Display name'],
    ['the offer form', openOfferForm, en.offerForm.note],
    [
      'a new saved place',
      () => openFromProfile(en.profile.places.add),
      'Address, station or place',
    ],
    ['Chat', openChat, 'Write a message'],
    ['Support', () => openFromProfile('Support'), 'Your message'],
    ['the name sheet', () => openFromProfile('Edit name'), 'Display name'],
  ])('%s ends at the keyboard', async (_name, openScreen, inputLabel) => {
    serveRides({ offer: buildBookedOffer() });
    await openScreen();
    const container = layOutContainer(await screen.findByLabelText(inputLabel));

    await emitKeyboardEvents('Show');

    expect(StyleSheet.flatten(container.props.style).paddingBottom).toBe(
      WINDOW_HEIGHT - KEYBOARD_TOP
    );
  });

  test('Sign-in hides its promise only while the keyboard is open', async () => {
    await renderApp({ sessionToken: undefined });

    await emitKeyboardEvents('Show');
    expect(screen.queryByText(en.signIn.promise)).toBeNull();

    await emitKeyboardEvents('Hide');
    expect(screen.getByText(en.signIn.promise)).toBeVisible();
  });
});

describe('a form that is visible from 100 to 400 and scrolled by 50', () => {
  async function renderForm({ containsInput = true } = {}) {
    await renderWithProviders(<Screen>{null}</Screen>);
    const { instance: scrollView } = screen.UNSAFE_getByType(ScrollView);
    scrollView.scrollTo = jest.fn();
    scrollView.getNativeScrollRef = () => ({
      scrollTop: 50,
      contains: () => containsInput,
      getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
    });
    return scrollView;
  }

  function focusInputAt(top, bottom) {
    focusInput({ getBoundingClientRect: () => ({ top, bottom }) });
  }

  test.each([
    ['a covered input and the line below it into view', 600, 700, 382],
    ['an input that is too tall only to its top', 300, 900, 250],
  ])('scrolls %s', async (_description, top, bottom, expectedOffset) => {
    const scrollView = await renderForm();
    focusInputAt(top, bottom);

    await emitKeyboardEvents('Show');

    expect(scrollView.scrollTo.mock.calls).toEqual([[{ y: expectedOffset }]]);
  });

  test('does not scroll for a visible input', async () => {
    const scrollView = await renderForm();
    focusInputAt(200, 250);

    await emitKeyboardEvents('Show');

    expect(scrollView.scrollTo).not.toHaveBeenCalled();
  });

  test('does not scroll for the input of another screen', async () => {
    const scrollView = await renderForm({ containsInput: false });
    focusInputAt(600, 700);

    await emitKeyboardEvents('Show');

    expect(scrollView.scrollTo).not.toHaveBeenCalled();
  });

  test('follows an input that grows', async () => {
    const scrollView = await renderForm();
    focusInputAt(250, 360);
    await emitKeyboardEvents('Show');

    focusInputAt(250, 380);
    fireEvent(screen.UNSAFE_getByType(ScrollView), 'contentSizeChange');

    expect(scrollView.scrollTo.mock.calls).toEqual([[{ y: 62 }]]);
  });
});

describe('a modal with a focused input on Android', () => {
  async function showPlaceSearch() {
    jest.replaceProperty(Platform, 'OS', 'android');
    await renderApp();
    await pressButton('Where to?');
    fireEvent(screen.UNSAFE_getByType(Modal), 'show');
    return focusInput();
  }

  test('asks for the keyboard again', async () => {
    const input = await showPlaceSearch();

    await advanceTime(200);

    expect(input.focus).toHaveBeenCalledTimes(1);
  });

  test('leaves an open keyboard alone', async () => {
    const input = await showPlaceSearch();
    await emitKeyboardEvents('Show');

    await advanceTime(200);

    expect(input.blur).not.toHaveBeenCalled();
  });
});
