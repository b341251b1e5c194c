import { isTag, type Document, type Element, type ParentNode } from 'domhandler';

import type { JsonObject } from '../../drafts/json-values';
import { isRecipeType } from '../../drafts/schema-recipe';
import { listTextLines } from '../html/text-lines';

/** The schema.org property for each `itemprop` that is read. Older vocabularies use other names. */
const PROPERTY_NAMES = new Map([
  ['name', 'name'],
  ['description', 'description'],
  ['image', 'image'],
  ['photo', 'image'],
  ['recipeyield', 'recipeYield'],
  ['yield', 'recipeYield'],
  ['preptime', 'prepTime'],
  ['cooktime', 'cookTime'],
  ['totaltime', 'totalTime'],
  ['recipeingredient', 'recipeIngredient'],
  ['ingredients', 'ingredients'],
  ['ingredient', 'ingredients'],
  ['recipeinstructions', 'recipeInstructions'],
  ['instructions', 'recipeInstructions'],
  ['servingsize', 'servingSize'],
  ['calories', 'calories'],
  ['proteincontent', 'proteinContent'],
  ['fatcontent', 'fatContent'],
  ['carbohydratecontent', 'carbohydrateContent'],
]);
/** Inside a nested item, such as an author or a review, these describe that item and not the recipe. */
const GENERIC_PROPERTY_NAMES = ['name', 'description', 'image'];

function findRecipeScopes(parent: ParentNode): Element[] {
  return parent.children
    .filter(isTag)
    .flatMap((child) =>
      isRecipeType(child.attribs.itemtype ?? child.attribs.typeof ?? '') ? child : findRecipeScopes(child),
    );
}

/** Reads the microdata attribute `itemprop` or its RDFa equivalent, `property`. */
function getPropertyName({ attribs }: Element): string | undefined {
  const tokens = (attribs.itemprop ?? attribs.property)?.toLowerCase().split(/\s+/);
  return tokens?.map((token) => PROPERTY_NAMES.get(token.replace(/^(?:schema|v):/, ''))).find(Boolean);
}

function readPropertyValue(element: Element, propertyName: string): string | undefined {
  const { attribs } = element;
  // The document's title includes the site's name.
  if (element.name === 'title') return undefined;
  if (propertyName === 'image') return attribs.content ?? attribs['data-src'] ?? attribs.src ?? attribs.href;
  return (
    attribs.content ||
    attribs.datetime ||
    listTextLines(element)
      .map(({ text }) => text)
      .join('\n')
  );
}

function readItem(scope: ParentNode, ignoredNames: string[]): JsonObject {
  const item: Record<string, unknown[]> = {};

  function visitElement(element: Element, skippedNames: Set<string>): void {
    const name = getPropertyName(element);
    let skippedChildNames = skippedNames;
    if (name && !skippedNames.has(name)) {
      (item[name] ??= []).push(readPropertyValue(element, name));
      skippedChildNames = new Set([...skippedNames, name]);
    }
    if ('itemscope' in element.attribs) skippedChildNames = new Set([...skippedChildNames, ...GENERIC_PROPERTY_NAMES]);
    for (const child of element.children.filter(isTag)) visitElement(child, skippedChildNames);
  }

  for (const child of scope.children.filter(isTag)) visitElement(child, new Set(ignoredNames));
  // The nutrients were collected with the other properties, because many pages omit their `NutritionInformation` scope.
  return { ...item, nutrition: item };
}

/** Converts each microdata `Recipe` to the form that it would have in JSON-LD. */
export function findMicrodataRecipes(document: Document): JsonObject[] {
  const recipes = findRecipeScopes(document).map((scope) => readItem(scope, []));
  // Some pages mark up the recipe's properties without declaring a recipe.
  return recipes.length > 0 ? recipes : [readItem(document, GENERIC_PROPERTY_NAMES)];
}
