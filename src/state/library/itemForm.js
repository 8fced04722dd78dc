import { i18n } from '../../locales/i18n.js';
import { LIMITS } from '../../rules/limits.js';
import { Refusal } from '../../rules/Refusal.js';
import { readTags, writeTags } from '../../rules/tags.js';
import { itemContent } from '../../rules/validation.js';
import { requireAccess, usePlanAction } from '../plans/access.js';
import { showToast } from '../ui/toast.js';
import { useForm } from '../ui/useForm.js';
import { noteJustAdded } from './itemList.js';
import { useLibrary } from './library.js';
import { useLoadedOnce } from './useLoadedOnce.js';

const DEFAULT_LANGUAGE = 'en';

/** The names of the wrong answers' fields, which are their paths in validation errors. */
export const DISTRACTOR_FIELDS = Array.from(
  { length: LIMITS.distractors },
  (_, index) => `distractors.${index}`,
);

function toValues(item) {
  return {
    prompt: item.prompt ?? '',
    answer: item.answer ?? '',
    ...Object.fromEntries(
      DISTRACTOR_FIELDS.map((name, index) => [name, item.distractors?.[index] ?? '']),
    ),
    promptSayAs: item.promptSayAs ?? '',
    answerSayAs: item.answerSayAs ?? '',
    note: item.note ?? '',
    tags: writeTags(item.tags ?? []),
    promptLang: item.promptLang,
    answerLang: item.answerLang,
    mediaType: item.mediaType ?? 'none',
    mediaId: item.mediaId ?? null,
    mediaSide: item.mediaSide ?? 'prompt',
  };
}

const toInput = (values) => ({
  ...values,
  distractors: DISTRACTOR_FIELDS.map((name) => values[name]),
  tags: readTags(values.tags),
});

const blankAfter = (item) => ({
  promptLang: item?.promptLang ?? DEFAULT_LANGUAGE,
  answerLang: item?.answerLang ?? DEFAULT_LANGUAGE,
});

/** The item to edit, or a blank one in the languages of the item added last. */
async function loadItem(library, { collectionId, itemId }) {
  if (!itemId) return blankAfter(await library.items.last(collectionId));
  const item = await library.items.get(itemId);
  if (item?.collectionId !== collectionId) throw new Refusal('itemGone');
  return item;
}

export const useEditedItem = (params) => useLoadedOnce((library) => loadItem(library, params));

/** What was typed is kept even if another device has deleted its item or its collection meanwhile. */
async function saveItem(library, { collectionId, itemId }, input, changes) {
  try {
    await requireAccess('ItemEditor', { collectionId, itemId });
    if (itemId) await library.items.update(itemId, changes, input);
    else noteJustAdded(await library.items.add(collectionId, input));
    return { isRecovered: false };
  } catch (error) {
    if (error.code !== 'collectionGone') throw error;
    await library.items.addRecovered(i18n.t('sync.recoveredTitle'), input);
    return { isRecovered: true };
  }
}

export function useItemForm(collectionId, item, { onSaved }) {
  const library = useLibrary();
  const form = useForm(itemContent, toValues(item), toInput);

  const saving = usePlanAction(
    (content) => {
      const { mediaType, mediaId, mediaSide } = form.values;
      const input = { ...content, mediaType, mediaId, mediaSide };
      return saveItem(library, { collectionId, itemId: item.id }, input, form.changesIn(input));
    },
    {
      onDone({ isRecovered }, content, options) {
        const addAnother = options.addAnother && !isRecovered;
        if (isRecovered) showToast(i18n.t('sync.recovered'));
        if (addAnother) {
          const kept = { tags: content.tags, mediaSide: form.values.mediaSide };
          form.reset(toValues({ ...blankAfter(content), ...kept }));
          form.focus('prompt');
        }
        onSaved({ addAnother });
      },
    },
  );
  const save = (options = {}) => form.submit((content) => saving.run(content, options));
  return { form, save };
}
