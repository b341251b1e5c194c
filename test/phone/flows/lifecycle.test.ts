import { screen } from '@testing-library/react-native';
import { Appearance, Linking } from 'react-native';

import { EMPTY_DRAFT } from '@domain/recipes/recipe-draft';
import { TRANSLATORS } from '@presentation/i18n/translator';

import { HOUSEHOLD_NAME } from '../support/fake-backend';
import { launchApp, runAndSettle, SIGNED_OUT } from '../support/launch-app';
import { setCameraPermission, setPickedPhotoCount } from '../support/native/image-picker';
import { openUrl, setLaunchUrl, shareText } from '../support/native/incoming-links';
import {
  addListItem,
  enterText,
  getListRow,
  openAddOption,
  openTab,
  submitText,
  tapButton,
  tapControl,
  typeRecipe,
} from '../support/user-actions';

const LINK_TOKEN = 'a'.repeat(43);
const INVITE_URL = `https://app.example.com/join#${LINK_TOKEN}`;
const RECIPE_URL = 'https://recipes.example.com/soup';

async function signUp(): Promise<void> {
  await tapButton('Create account');
  await enterText('E-mail', 'cook@example.com');
  await submitText('Password', 'correct horse');
}

/** Leaves one unsent change in the queue: the item "milk". */
async function launchWithQueuedItem() {
  const app = await launchApp();
  await app.setAirplaneMode(true);
  await addListItem('milk');
  return app;
}

describe('account', () => {
  test('signing up and naming a household opens the empty collection', async () => {
    await launchApp(SIGNED_OUT);

    await signUp();
    await enterText('Household name', 'Garden house');
    await tapButton('Create household');

    expect(screen.getByText('Garden house')).toBeOnTheScreen();
    expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
  });

  test('signing out from a sheet returns to Welcome', async () => {
    await launchApp();
    await tapButton('Settings');

    await tapButton('Sign out');
    await tapButton('Sign out');

    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });

  test('the chosen theme also applies to what the system draws', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await launchApp();
    await tapButton('Settings');

    await tapControl('radio', 'Dark');

    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });
});

describe('restart', () => {
  test('an offline start shows the stored list with its unsent check', async () => {
    const app = await launchApp();
    await addListItem('milk');
    await app.setAirplaneMode(true);
    await tapControl('checkbox', /milk/);

    await app.restartProcess();
    await openTab('List');

    expect(getListRow(/milk/)).toBeChecked();
  });

  test('a change that was queued before the restart is sent on reconnecting', async () => {
    const app = await launchWithQueuedItem();
    await app.restartProcess();
    expect(app.listServerFields('shopping_shares')).toEqual([]);

    await app.setAirplaneMode(false);

    expect(app.listServerFields('shopping_shares')).toMatchObject([{ name: 'milk' }]);
  });

  test('a remounted root component starts no second sync engine', async () => {
    const app = await launchApp();
    const openRemoteDatabase = jest.spyOn(app.getServices(), 'openRemoteDatabase');

    await app.remountRoot();

    expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
    expect(openRemoteDatabase).not.toHaveBeenCalled();
  });
});

describe('render error', () => {
  async function causeRenderError(): Promise<void> {
    const { translate } = TRANSLATORS.en;
    const translateSpy = jest.spyOn(TRANSLATORS.en, 'translate').mockImplementation((key, values) => {
      if (key === 'pantry.title') throw new Error('Injected render error');
      return translate(key, values);
    });
    // React logs the error that the boundary catches.
    jest.mocked(console.error).mockImplementationOnce(() => {});

    await openTab('Pantry');

    translateSpy.mockRestore();
    jest.mocked(console.error).mockClear();
  }

  test('the recovery screen leads back to the app', async () => {
    await launchWithQueuedItem();
    await causeRenderError();

    await tapButton('Retry');
    await openTab('List');

    expect(getListRow(/milk/)).toBeOnTheScreen();
  });

  test('the queue is sent while the recovery screen shows', async () => {
    const app = await launchWithQueuedItem();
    await causeRenderError();

    await app.setAirplaneMode(false);

    expect(screen.getByText('Korbello hit a problem')).toBeOnTheScreen();
    expect(app.listServerFields('shopping_shares')).toMatchObject([{ name: 'milk' }]);
  });
});

describe('incoming links', () => {
  test('a share that starts the app opens the web import with its address', async () => {
    shareText(`Try this: ${RECIPE_URL}`);

    await launchApp();

    expect(screen.getByLabelText('Web address')).toHaveDisplayValue(RECIPE_URL);
  });

  test('a share to the running app is imported into the editor', async () => {
    const app = await launchApp();
    app.callHandlers.importWeb = ({ url }) => ({ draft: { ...EMPTY_DRAFT, source_url: url }, photo_base64: null });

    await runAndSettle(() => shareText(RECIPE_URL));
    await tapButton('Import recipe');

    expect(screen.getByLabelText('Source address')).toHaveDisplayValue(RECIPE_URL);
  });

  test('an invite link that starts the app opens Join', async () => {
    setLaunchUrl(INVITE_URL);

    await launchApp(SIGNED_OUT);

    expect(screen.getByRole('heading', { name: HOUSEHOLD_NAME })).toBeOnTheScreen();
  });

  test('an invite link takes the place of household setup after signing up', async () => {
    await launchApp(SIGNED_OUT);

    await runAndSettle(() => openUrl(INVITE_URL));
    await signUp();
    await tapButton('Join');

    expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
  });

  test('a sign-in link signs in after a confirmation', async () => {
    await launchApp({ isSignedIn: false, householdName: HOUSEHOLD_NAME });

    await runAndSettle(() => openUrl(`https://app.example.com/sign-in-link#${LINK_TOKEN}`));
    await tapButton('Sign in');

    expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  async function denyCameraInScan(): Promise<void> {
    setCameraPermission(false);
    await launchApp();
    await openAddOption(/Scan pages/);
    await tapButton('Take photo');
  }

  test('a denied permission offers the system settings', async () => {
    await denyCameraInScan();

    await tapButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the library stays available after a denied permission', async () => {
    await denyCameraInScan();
    setPickedPhotoCount(2);

    await tapButton('Choose from library');

    expect(screen.getByText('Page 2')).toBeOnTheScreen();
  });

  test('a photo taken offline is stored on the device with its thumbnail', async () => {
    const app = await launchApp();
    await app.setAirplaneMode(true);
    setCameraPermission(true);
    setPickedPhotoCount(1);
    await typeRecipe('Soup', ['2 onions']);

    await tapButton('Take photo');
    await tapButton('Save');

    const storedPaths = await app.getServices().fileCache.listPaths();
    expect(storedPaths.sort()).toEqual([expect.stringContaining('/photo-'), expect.stringContaining('/thumbnail-')]);
  });
});
