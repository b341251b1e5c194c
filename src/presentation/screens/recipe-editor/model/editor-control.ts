import type { Control } from 'react-hook-form';

import type { RecipeContent, RecipeFormValues } from '@domain/recipes/recipe-form';

export type EditorControl = Control<RecipeFormValues, unknown, RecipeContent>;
