import { fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';

import { runAndSettle } from './launch-app';

type Name = string | RegExp;

/** An open sheet covers everything else. */
function getTopmostLayer() {
  const sheet = screen.UNSAFE_queryByType(Modal);
  return sheet ? within(sheet) : screen;
}

export function tapControl(role: string, name: Name): Promise<void> {
  const control = getTopmostLayer().getByRole(role, { name });
  return runAndSettle(() => fireEvent.press(control));
}

export function tapButton(name: Name): Promise<void> {
  return tapControl('button', name);
}

export function openTab(name: 'Recipes' | 'List' | 'Plan' | 'Pantry'): Promise<void> {
  const tab = screen.getByLabelText(new RegExp(`^${name}(, \\d+ to buy)?$`));
  return runAndSettle(() => fireEvent.press(tab));
}

/** Android has the system's Back button, and iOS the one in the header. */
export function navigateBack(): Promise<void> {
  return Platform.OS === 'android'
    ? runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'))
    : tapButton('Back');
}

export function enterText(label: string, text: string): Promise<void> {
  const field = getTopmostLayer().getByLabelText(label);
  return runAndSettle(() => fireEvent.changeText(field, text));
}

/** Enters `text` and presses the keyboard's return key. */
export async function submitText(label: string, text: string): Promise<void> {
  await enterText(label, text);
  await runAndSettle(() => fireEvent(screen.getByLabelText(label), 'submitEditing'));
}

export async function addListItem(text: string): Promise<void> {
  await openTab('List');
  await enterText('Add an item', text);
  await tapButton('Add');
}

export async function addPantryItem(text: string): Promise<void> {
  await openTab('Pantry');
  await enterText('Add to pantry', text);
  await tapButton('Add');
}

export async function openAddOption(option: RegExp): Promise<void> {
  await tapButton('Add recipe');
  await tapButton(option);
}

/** Fills the editor with a recipe for four, starting from the Recipes tab. */
export async function typeRecipe(title: string, ingredientLines: string[]): Promise<void> {
  await openAddOption(/Type manually/);
  await enterText('Title', title);
  await enterText('Servings', '4');
  await enterText('Ingredient 1', ingredientLines.join('\n'));
}

/** Ends on the new recipe's detail screen. */
export async function createRecipe(title: string, ingredientLines: string[]): Promise<void> {
  await typeRecipe(title, ingredientLines);
  await tapButton('Save');
}

/** Starts on a recipe's detail screen and ends on the list. */
export async function addRecipeToList(): Promise<void> {
  await tapButton('Add to shopping list');
  await tapButton('View');
}

export function getListRow(title: RegExp) {
  return screen.getByRole('checkbox', { name: title });
}
