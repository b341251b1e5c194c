import type { Page } from '@playwright/test';

import type { MessageKey, Translate } from '@presentation/i18n/translator';

import { chooseFiles } from './files';
import { openLink } from './links';
import { getButton, getField, getText, openTab, signIn, submitCredentials } from './phone';
import { getServiceOrigin } from '../../../dev/ports';
import { createTestHousehold, createTwoMemberHousehold, createUniqueEmail } from '../../support/accounts';
import { buildPaprikaExport, buildPhoto, generateRecipes } from '../../support/build-export-file';
import { createTestInvite } from '../../support/invites';
import { seedRecipes } from '../../support/seed-documents';

const RECIPE = {
  title: 'Überbackene Süßkartoffelspalten mit Kräuterquark',
  servings: 4,
  prep_min: 20,
  cook_min: 75,
  lines: ['Für das Blech:', '1 kg Süßkartoffeln, geschält', '2 rote Zwiebeln (ca. 150 g)', '300 g Reis', 'Salz'],
  steps: ['Alles in Spalten schneiden und auf dem Blech verteilen.', 'Goldbraun backen.'],
  notes: 'Schmeckt auch kalt.',
  nutrition: { kcal: 480, protein_g: 18.5, fat_g: 12, carbs_g: 70 },
  tags: ['Vegetarisch', 'Feierabendküche'],
  source_url: `${getServiceOrigin('sampleSite')}/recipes/ofen`,
};

export interface Tour {
  page: Page;
  translate: Translate;
  /** Called with each screen or sheet once it has settled. */
  inspectScreen(name: string): Promise<void>;
}

function createControls({ page, translate, inspectScreen }: Tour) {
  const pressButton: (...message: Parameters<Translate>) => Promise<void> = (key, values) =>
    getButton(page, translate(key, values)).last().click();
  const pressRow = (key: MessageKey) =>
    page
      .getByRole('button', { name: translate(key) })
      .last()
      .click();

  async function inspectAndLeave(name: string, exitKey: MessageKey) {
    await inspectScreen(name);
    await pressButton(exitKey);
  }
  return { pressButton, pressRow, inspectAndLeave };
}

/** Visits every screen of a user who has no household yet, and the empty tabs that follow. */
export async function tourOnboarding(tour: Tour) {
  const { page, translate, inspectScreen } = tour;
  const { pressButton, inspectAndLeave } = createControls(tour);
  const invite = await createTestInvite((await createTestHousehold()).owner);

  await page.goto('/sign-in-link#expired');
  await pressButton('account.signIn');
  await inspectAndLeave('sign-in-link', 'account.continue');
  await inspectAndLeave('welcome', 'account.signIn');
  await pressButton('account.signIn');
  await inspectAndLeave('sign-in', 'account.useLink');
  await inspectScreen('request-link');
  await page.goto('/sign-up');
  await submitCredentials(page, { email: createUniqueEmail(), password: 'long enough' });
  await getField(page, translate('household.name')).waitFor();
  await inspectScreen('household-setup');
  await openLink(page, invite.url);
  await getButton(page, translate('household.join')).waitFor();
  await inspectAndLeave('join', 'household.join');

  for (const tab of ['recipes', 'list', 'pantry'] as const) {
    await openTab(page, translate(`tabs.${tab}`));
    await getText(page, translate(`${tab}.emptyTitle`)).waitFor();
    await inspectScreen(`${tab}-empty`);
  }
}

/** Visits the ways to add a recipe. */
export async function tourCapture(tour: Tour) {
  const { page, translate, inspectScreen } = tour;
  const { pressButton, pressRow, inspectAndLeave } = createControls(tour);
  await signIn(page, (await createTestHousehold()).owner);

  await pressButton('recipes.add');
  await inspectScreen('add-sheet');
  await pressRow('recipes.fromWeb');
  await getField(page, translate('webImport.address')).fill(getServiceOrigin('sampleSite'));
  await pressButton('webImport.submit');
  await page.getByRole('alert').waitFor();
  await inspectAndLeave('web-import', 'webImport.scanInstead');
  await chooseFiles(page, translate('common.library'), [await buildPhoto(), await buildPhoto()]);
  await getText(page, translate('scan.page', { number: 2 })).waitFor();
  await inspectAndLeave('scan', 'common.back');
  await inspectAndLeave('discard-sheet', 'editor.discard');

  await pressButton('recipes.add');
  await pressRow('recipes.bulk');
  await inspectScreen('bulk-file');
  const file = buildPaprikaExport([...generateRecipes(3), ...generateRecipes(1)], { truncatedIndexes: [1] });
  await chooseFiles(page, translate('bulk.pick'), [file], 'application/zip');
  await getButton(page, translate('bulk.selectAll')).waitFor();
  await inspectScreen('bulk-preview');
  await pressButton('bulk.submit', { count: 2 });
  await getButton(page, translate('common.done')).waitFor();
  await inspectScreen('bulk-summary');
}

/** Visits the tabs, their sheets and the settings of a household with content. */
export async function tourHousehold(tour: Tour) {
  const { page, translate, inspectScreen } = tour;
  const { pressButton, pressRow, inspectAndLeave } = createControls(tour);
  const openFirstOptions = () =>
    page
      .getByRole('button', { name: translate('common.optionsFor', { name: '' }) })
      .first()
      .click();
  const { householdId, owner } = await createTwoMemberHousehold();
  await seedRecipes(householdId, [RECIPE, { title: 'Toast', lines: ['2 slices bread', '1 red onion'] }]);
  await signIn(page, owner);

  await openTab(page, translate('tabs.pantry'));
  await getField(page, translate('pantry.addItem')).fill('200 g Reis\nOlivenöl');
  await page.getByRole('switch').first().click();
  await inspectScreen('pantry');
  await openFirstOptions();
  await inspectAndLeave('pantry-sheet', 'common.close');

  await openTab(page, translate('tabs.recipes'));
  await page.getByRole('link', { name: RECIPE.title }).waitFor();
  await inspectScreen('recipes');
  await page.getByRole('link', { name: RECIPE.title }).click();
  await pressButton('common.moreServings');
  await inspectAndLeave('recipe', 'common.edit');
  await inspectScreen('editor');
  await pressRow('editor.correct');
  await inspectAndLeave('correction-sheet', 'common.close');
  await pressButton('common.back');
  await pressButton('recipe.addToList');
  await pressButton('recipe.addToPlan');
  await inspectAndLeave('meal-sheet', 'common.save');
  await pressButton('common.back');

  await openTab(page, translate('tabs.plan'));
  await inspectScreen('plan');
  await openTab(page, translate('tabs.list'));
  await page.context().setOffline(true);
  await page.getByRole('checkbox').first().click();
  await inspectScreen('list-offline');
  await openFirstOptions();
  await inspectAndLeave('row-sheet', 'common.close');

  await pressButton('settings.title');
  await inspectScreen('settings');
  await pressRow('account.signOut');
  await inspectScreen('sign-out-sheet');
}
