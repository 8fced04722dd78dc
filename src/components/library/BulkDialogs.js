import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmedChange, useTagsForm } from '../../state/library/bulkChanges.js';
import { useTags } from '../../state/library/itemList.js';
import { ConfirmDialog } from '../Dialog.js';
import { areManyTags, TagList } from './TagList.js';
import { TagsField } from './TagsField.js';

/** Gives the action's `run`, and the props that every one of these dialogs shares. */
function useConfirmation(asked) {
  const { t } = useTranslation();
  const { run, busy, error } = useConfirmedChange(asked);
  const title = t(`bulk.title.${asked.kind}`, { count: asked.ids.length });
  const confirmLabel = t(`bulk.confirm.${asked.kind}`);
  return { run, dialog: { title, confirmLabel, busy, error, onCancel: asked.close } };
}

function TagDialog({ asked }) {
  const { run, dialog } = useConfirmation(asked);
  const form = useTagsForm();
  const confirm = () => form.submit(({ tags }) => run(tags));
  return (
    <ConfirmDialog kind="primary" onConfirm={confirm} {...dialog}>
      <TagsField
        autoFocus
        collectionId={asked.collection.id}
        onSubmitEditing={confirm}
        {...form.field('tags')}
      />
    </ConfirmDialog>
  );
}

function UntagDialog({ asked }) {
  const { t } = useTranslation();
  const { run, dialog } = useConfirmation(asked);
  const [chosen, choose] = useState(asked.filter?.tag);
  const tags = useTags(asked.collection.id, asked.filter);
  return (
    <ConfirmDialog
      {...dialog}
      tall={areManyTags(tags.data)}
      error={dialog.error ?? tags.error}
      disabled={!chosen}
      onConfirm={() => run(chosen)}
    >
      <TagList {...tags} chosen={chosen} emptyMessage={t('tags.noneHere')} onChoose={choose} />
    </ConfirmDialog>
  );
}

function DeleteDialog({ asked }) {
  const { t } = useTranslation();
  const { run, dialog } = useConfirmation(asked);
  const message = t('bulk.deleteMessage', { count: asked.ids.length });
  return <ConfirmDialog message={message} onConfirm={run} {...dialog} />;
}

/** By kind of change. Each takes what `useBulkChange` has `asked`. */
export const BULK_DIALOGS = { tag: TagDialog, untag: UntagDialog, delete: DeleteDialog };
