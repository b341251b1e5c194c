import { createSuccess, type Result } from '@core/result';
import { computeFingerprint } from '@domain/recipes/duplicates';
import type { Recipe, RecipeFields, SourceKind } from '@domain/recipes/recipe';
import type { RecipeContent } from '@domain/recipes/recipe-form';
import { selectChangedFields } from '@domain/sync/changed-fields';

import type { PhotoLibrary } from '../media/photo-library';
import type { WorkspaceContext } from '../workspace-context';

export type EditorPhoto = { kind: 'stored'; path: string } | { kind: 'picked'; uri: string } | null;

export interface RecipeSubmission {
  id: string;
  /** The recipe as it was when the editor opened, or null for a new one. */
  baseline: Recipe | null;
  content: RecipeContent;
  sourceKind: SourceKind;
  photo: EditorPhoto;
}

export function createRecipeCollection({ sync, services }: WorkspaceContext, photos: PhotoLibrary) {
  async function storePhoto(photo: EditorPhoto): Promise<Result<string | null>> {
    return photo?.kind === 'picked' ? photos.addPhoto(photo.uri) : createSuccess(photo?.path ?? null);
  }

  async function editRecipe(id: string, fields: Partial<RecipeFields>): Promise<Result> {
    const previousPhotoPath = sync.getRecords().recipes.get(id)?.photo_path;
    const result = await sync.applyEdits([{ collection: 'recipes', id, fields }]);
    const isPhotoReplaced = fields.photo_path !== undefined && fields.photo_path !== previousPhotoPath;
    if (result.ok && previousPhotoPath && isPhotoReplaced) void photos.removePhoto(previousPhotoPath);
    return result;
  }

  return {
    /** The editor takes its id once, so that saving again after a failure cannot create a second recipe. */
    createRecipeId: services.createId,

    async saveRecipe({ id, baseline, content, sourceKind, photo }: RecipeSubmission): Promise<Result> {
      const photoPath = await storePhoto(photo);
      if (!photoPath.ok) return photoPath;

      const fields = {
        ...content,
        photo_path: photoPath.value,
        source_kind: sourceKind,
        fingerprint: computeFingerprint(content),
      };
      const changedFields: Partial<RecipeFields> = selectChangedFields(fields, baseline);
      // Saving restores a recipe that another member deleted while it was being edited.
      if (sync.isDeleted({ collection: 'recipes', id })) changedFields.deleted = false;
      return editRecipe(id, changedFields);
    },

    deleteRecipe: (id: string) => editRecipe(id, { deleted: true, photo_path: null }),
  };
}
