rules_version = '2';

// docs/permissions.md describes these rules. Anything that they do not allow is denied.
// test/rules/domain-limits.test.ts keeps their lists and limits equal to those in src/domain.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Callers

    function getProfilePath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    // An ID token stays valid for up to an hour after the server has ended its session.
    function isSessionValid(profile) {
      return !('sessions_valid_from' in profile) || request.auth.token.auth_time >= profile.sessions_valid_from;
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId
        && (!exists(getProfilePath()) || isSessionValid(get(getProfilePath()).data));
    }

    function grantsMembership(profile, householdId) {
      return profile.household_id == householdId && isSessionValid(profile);
    }

    function isMember(householdId) {
      return request.auth != null && grantsMembership(get(getProfilePath()).data, householdId);
    }

    // ---- Values

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function isId(value) {
      return isText(value, 1, 256);
    }

    function isName(value) {
      return isText(value, 1, 40) && value.trim() != '';
    }

    function isFoodName(value) {
      return isText(value, 1, 1000);
    }

    function isServings(value) {
      return isInteger(value, 1, 99);
    }

    function isOptionalMinutes(value) {
      return value == null || isInteger(value, 0, 100000);
    }

    function isOptionalQuantity(value) {
      return value == null || (value is number && value > 0 && value <= 1000000000);
    }

    function isOptionalNutrient(value) {
      return value == null || (value is number && value >= 0);
    }

    function isOptionalUnit(value) {
      return value == null || value in [
        'g', 'kg', 'ml', 'cl', 'dl', 'l', 'tsp', 'tbsp', 'cup', 'oz', 'fl_oz', 'lb', 'pint', 'quart', 'gallon',
        'clove', 'can', 'jar', 'bottle', 'package', 'box', 'crate', 'bag', 'pot', 'tub', 'tube', 'cube', 'bar',
        'pinch', 'knife_tip', 'dash', 'drop', 'splash',
        'bunch', 'handful', 'sprig', 'slice', 'head', 'stalk', 'stick', 'sheet', 'ball', 'roll', 'thumb', 'cm', 'inch'
      ];
    }

    function isAisle(value) {
      return value in [
        'produce', 'bakery', 'dairy_eggs', 'meat_fish', 'dry_goods', 'spices', 'canned', 'frozen', 'drinks',
        'household', 'other'
      ];
    }

    function isSourceKind(value) {
      return value in ['web', 'scan', 'bulk', 'manual'];
    }

    function isMealSlot(value) {
      return value in ['breakfast', 'lunch', 'dinner'];
    }

    function isNutrition(value) {
      return value.keys().hasOnly(['kcal', 'protein_g', 'fat_g', 'carbs_g'])
        && isOptionalNutrient(value.kcal) && isOptionalNutrient(value.protein_g)
        && isOptionalNutrient(value.fat_g) && isOptionalNutrient(value.carbs_g);
    }

    function isShareSource(value) {
      return value.keys().hasOnly(['recipe_id', 'recipe_title', 'servings', 'addition_id', 'plan_entry_id'])
        && isId(value.recipe_id) && isText(value.recipe_title, 0, 120) && isServings(value.servings)
        && isId(value.addition_id) && (value.plan_entry_id == null || isId(value.plan_entry_id));
    }

    // ---- Writes

    function getStoredData() {
      return resource == null ? {} : resource.data;
    }

    // Only changed keys are checked, so a client can write back the fields of a later app version.
    function getDiff() {
      return request.resource.data.diff(getStoredData());
    }

    function changesOnly(keys) {
      return getDiff().affectedKeys().hasOnly(keys);
    }

    // ---- Documents of one user

    match /users/{userId} {
      function isProfile(data, unchanged) {
        return changesOnly(['display_name', 'locale', 'theme'])
          && ('display_name' in unchanged || !('display_name' in data) || isName(data.display_name))
          && ('locale' in unchanged || data.get('locale', 'en') in ['de', 'en'])
          && ('theme' in unchanged || data.get('theme', 'system') in ['system', 'light', 'dark']);
      }

      allow get: if isUser(userId);
      allow create, update: if isUser(userId) && isProfile(request.resource.data, getDiff().unchangedKeys());
    }

    // A device measures its clock offset by reading back a server timestamp.
    match /clocks/{userId} {
      allow get: if isUser(userId);
      allow create, update: if isUser(userId) && request.resource.data == {'synced_at': request.time};
    }

    // ---- Documents of one household

    match /invites/{inviteId} {
      allow read: if isMember(resource.data.household_id);
    }

    match /households/{householdId} {
      allow get: if isMember(householdId);
      allow update: if isMember(householdId) && resource.data.owner_id == request.auth.uid
        && changesOnly(['name']) && isName(request.resource.data.name);

      match /members/{userId} {
        allow read: if isMember(householdId);
      }

      match /import_jobs/{jobId} {
        allow read: if isMember(householdId);
      }

      function isMemberWrite() {
        return isMember(householdId)
          && request.resource.data.household_id == householdId
          && request.resource.data.created_by == getStoredData().get('created_by', request.auth.uid);
      }

      // `fields` lists what the caller may change, both in the document and in its `stamps`.
      function isSyncedWrite(fields) {
        let data = request.resource.data;
        return isMemberWrite()
          && changesOnly(fields.concat(['household_id', 'created_by', 'stamps', 'synced_at', 'visible_until']))
          && data.stamps.diff(getStoredData().get('stamps', {})).affectedKeys().hasOnly(fields)
          && data.synced_at == request.time
          && data.visible_until is number
          && data.get('deleted', false) is bool;
      }

      match /recipes/{recipeId} {
        function isPhotoPath(value) {
          return value.matches('households/' + householdId + '/media/photo-[A-Za-z0-9_-]{1,128}');
        }

        function isRecipe(data, unchanged) {
          return ('title' in unchanged || isText(data.title, 1, 120))
            && ('photo_path' in unchanged || data.photo_path == null || isPhotoPath(data.photo_path))
            && ('servings' in unchanged || isServings(data.servings))
            && ('prep_min' in unchanged || isOptionalMinutes(data.prep_min))
            && ('cook_min' in unchanged || isOptionalMinutes(data.cook_min))
            && ('source_url' in unchanged || data.source_url == null || isText(data.source_url, 0, 2000))
            && ('source_kind' in unchanged || isSourceKind(data.source_kind))
            && ('fingerprint' in unchanged || isId(data.fingerprint))
            && ('ingredients' in unchanged || isList(data.ingredients, 200))
            && ('steps' in unchanged || isList(data.steps, 200))
            && ('notes' in unchanged || data.notes == null || isText(data.notes, 0, 20000))
            && ('nutrition' in unchanged || data.nutrition == null || isNutrition(data.nutrition))
            && ('tags' in unchanged || isList(data.tags, 50));
        }

        allow read: if isMember(householdId);
        allow create, update: if isSyncedWrite([
            'title', 'photo_path', 'servings', 'prep_min', 'cook_min', 'source_url', 'source_kind', 'fingerprint',
            'ingredients', 'steps', 'notes', 'nutrition', 'tags', 'deleted'
          ])
          && isRecipe(request.resource.data, getDiff().unchangedKeys());
      }

      match /shopping_shares/{shareId} {
        function getOwnMarkKey() {
          return 'mark_' + request.auth.uid;
        }

        function isMark(value) {
          return value is bool || isOptionalQuantity(value);
        }

        function isShare(data, unchanged) {
          return ('name' in unchanged || isFoodName(data.name))
            && ('quantity' in unchanged || isOptionalQuantity(data.quantity))
            && ('unit' in unchanged || isOptionalUnit(data.unit))
            && ('note' in unchanged || data.get('note', null) == null || isText(data.note, 0, 1000))
            && ('aisle' in unchanged || isAisle(data.aisle))
            && ('source' in unchanged || data.source == null || isShareSource(data.source))
            && data.in_pantry is bool
            && data.get('cleared', false) is bool
            && isMark(data.get(getOwnMarkKey(), null));
        }

        allow read: if isMember(householdId);
        allow create, update: if isSyncedWrite([
            'name', 'quantity', 'unit', 'note', 'aisle', 'source', 'in_pantry', 'cleared', 'deleted', getOwnMarkKey()
          ])
          && isShare(request.resource.data, getDiff().unchangedKeys());
      }

      match /pantry_items/{itemId} {
        function isPantryItem(data, unchanged) {
          return ('name' in unchanged || isFoodName(data.name))
            && ('quantity' in unchanged || isOptionalQuantity(data.quantity))
            && ('unit' in unchanged || isOptionalUnit(data.unit))
            && data.in_stock is bool;
        }

        allow read: if isMember(householdId);
        allow create, update: if isSyncedWrite(['name', 'quantity', 'unit', 'in_stock', 'deleted'])
          && isPantryItem(request.resource.data, getDiff().unchangedKeys());
      }

      match /plan_entries/{entryId} {
        function isPlanEntry(data, unchanged) {
          return ('date' in unchanged || data.date.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])'))
            && ('slot' in unchanged || isMealSlot(data.slot))
            && ('recipe_id' in unchanged || isId(data.recipe_id))
            && ('servings' in unchanged || isServings(data.servings))
            && data.cooked is bool
            && data.get('shopping_round_count', 0) is int && data.get('shopping_round_count', 0) >= 0;
        }

        allow read: if isMember(householdId);
        allow create, update: if isSyncedWrite([
            'date', 'slot', 'recipe_id', 'servings', 'cooked', 'shopping_round_count', 'deleted'
          ])
          && isPlanEntry(request.resource.data, getDiff().unchangedKeys());
      }

      match /aisle_choices/{choiceId} {
        function isAisleChoice(data, unchanged) {
          return ('name' in unchanged || isFoodName(data.name)) && ('aisle' in unchanged || isAisle(data.aisle));
        }

        allow read: if isMember(householdId);
        allow create, update: if isSyncedWrite(['name', 'aisle', 'deleted'])
          && isAisleChoice(request.resource.data, getDiff().unchangedKeys());
      }

      match /media/{mediaId} {
        function hasKind(kindPattern) {
          return mediaId.matches('(' + kindPattern + ')-[A-Za-z0-9_-]{1,128}');
        }

        function getChunkBytes() {
          return 675000;
        }

        function getMaxBytes() {
          return (hasKind('bulk') ? 500 : 5) * 1024 * 1024;
        }

        function isOwnQueuedJob(jobId) {
          let job = get(/databases/$(database)/documents/households/$(householdId)/import_jobs/$(jobId)).data;
          return job.created_by == request.auth.uid && job.status == 'queued';
        }

        // The app sets three days; the margin allows for a wrong device clock.
        function isTemporaryMedia(data, keys) {
          return data.keys().hasOnly(keys.concat(['expires_at']))
            && data.expires_at > request.time && data.expires_at <= request.time + duration.value(7, 'd');
        }

        // Media is immutable, but a retried upload repeats its writes.
        function isMediaWrite(contentKeys) {
          let data = request.resource.data;
          let keys = contentKeys.concat(['household_id', 'created_by']);
          return isMemberWrite()
            && (resource == null || changesOnly(['expires_at']))
            && (
              (hasKind('photo|thumbnail') && data.keys().hasOnly(keys))
              || (hasKind('scan') && isTemporaryMedia(data, keys))
              || (hasKind('bulk') && isTemporaryMedia(data, keys) && isOwnQueuedJob(mediaId.replace('^bulk-', '')))
            );
        }

        function isManifest(data) {
          return isInteger(data.size, 0, getMaxBytes())
            && data.chunk_count == math.ceil(float(data.size) / getChunkBytes());
        }

        function canDeleteMedia() {
          return isMember(householdId) && hasKind('photo|thumbnail|scan');
        }

        allow read: if isMember(householdId);
        allow create, update: if isMediaWrite(['size', 'chunk_count']) && isManifest(request.resource.data);
        allow delete: if canDeleteMedia();

        match /chunks/{chunkIndex} {
          // Four characters of base64 hold three bytes, and padding adds up to two.
          function isChunk(base64) {
            let paddedSize = base64.size() / 4 * 3;
            return chunkIndex.matches('0|[1-9][0-9]{0,3}')
              && base64 is string && isInteger(paddedSize, 1, getChunkBytes())
              && int(chunkIndex) * getChunkBytes() + paddedSize <= getMaxBytes() + 2;
          }

          allow read: if isMember(householdId);
          allow create, update: if isMediaWrite(['base64']) && isChunk(request.resource.data.base64);
          allow delete: if canDeleteMedia();
        }
      }
    }
  }
}
