import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, runAndSettle } from '../support/launch-app';
import {
  addListItem,
  addPantryItem,
  addRecipeToList,
  createRecipe,
  enterText,
  getListRow,
  navigateBack,
  openTab,
  submitText,
  tapButton,
  tapControl,
  typeRecipe,
} from '../support/user-actions';

describe('recipes', () => {
  test('a typed recipe appears in the grid', async () => {
    await launchApp();

    await createRecipe('Flatbread', ['200 g flour']);
    await navigateBack();

    expect(screen.getByRole('link', { name: 'Flatbread' })).toBeOnTheScreen();
  });

  test('more servings scale the quantities', async () => {
    await launchApp();
    await createRecipe('Flatbread', ['200 g flour']);

    await tapButton('More servings');
    await tapButton('More servings');

    expect(screen.getByText('300 g flour')).toBeOnTheScreen();
  });

  test('leaving the editor with unsaved text asks first', async () => {
    await launchApp();
    await typeRecipe('Flatbread', ['200 g flour']);

    await navigateBack();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();

    await tapButton('Discard');
    expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
  });
});

describe('shopping list', () => {
  test('two recipes merge into one row under its aisle', async () => {
    await launchApp();
    await createRecipe('Soup', ['2 onions']);
    await addRecipeToList();
    await openTab('Recipes');

    await createRecipe('Stew', ['1 onion']);
    await addRecipeToList();

    expect(screen.getByRole('heading', { name: 'Produce' })).toBeOnTheScreen();
    expect(getListRow(/3 onions/)).toHaveTextContent(/Soup.*Stew/);
  });

  test('a tap checks a row', async () => {
    await launchApp();
    await addListItem('2 l milk');

    await tapControl('checkbox', /2 l milk/);

    expect(getListRow(/2 l milk/)).toBeChecked();
  });

  test('the return key adds an item and leaves quick add ready for the next', async () => {
    await launchApp();
    await openTab('List');

    await submitText('Add an item', '2 l milk');

    expect(getListRow(/2 l milk/)).not.toBeChecked();
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Add an item')).toHaveProp('submitBehavior', 'submit');
  });

  test('a pasted list adds one row for each line', async () => {
    await launchApp();
    await openTab('List');

    await enterText('Add an item', 'milk\n6 eggs\nbutter');

    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });

  test("a row's sheet changes its amount", async () => {
    await launchApp();
    await addListItem('2 l milk');

    await tapButton('Options for milk');
    await submitText('Amount for Added by hand', '3 l');

    expect(getListRow(/3 l milk/)).toBeOnTheScreen();
  });
});

describe('meal plan', () => {
  test('"Shop for this week" adds a planned dinner to the list', async () => {
    await launchApp();
    await createRecipe('Soup', ['2 onions']);
    await navigateBack();
    await openTab('Plan');
    await tapButton('Add Dinner on Sunday');
    await tapButton('Soup');
    await tapButton('Save');

    await tapButton('Shop for this week');
    await openTab('List');

    expect(getListRow(/2 onions/)).toBeOnTheScreen();
  });
});

describe('pantry', () => {
  test('an ingredient in stock arrives checked', async () => {
    await launchApp();
    await addPantryItem('rice');
    await openTab('Recipes');

    await createRecipe('Pilaf', ['200 g rice']);
    await addRecipeToList();

    expect(getListRow(/200 g rice/)).toBeChecked();
    expect(getListRow(/200 g rice/)).toHaveTextContent(/in pantry/);
  });

  test('the switch marks an item as to buy', async () => {
    await launchApp();
    await addPantryItem('rice');

    await runAndSettle(() => fireEvent(screen.getByLabelText('In stock: rice'), 'valueChange', false));

    expect(screen.getByRole('heading', { name: 'To buy' })).toBeOnTheScreen();
  });
});
