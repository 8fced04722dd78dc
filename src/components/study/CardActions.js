import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCardActions } from '../../state/study/useCardActions.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Button, IconButton } from '../Button.js';
import { Dialog } from '../Dialog.js';

function Action({ name, icon, onPress }) {
  const { t } = useTranslation();
  return (
    <View style={layout.tightStack}>
      <Button
        once
        kind="outline"
        icon={icon}
        label={t(`study.actions.${name}.name`)}
        onPress={onPress}
      />
      <AppText variant="caption" style={layout.centreText}>
        {t(`study.actions.${name}.hint`)}
      </AppText>
    </View>
  );
}

export const CardActions = memo(function CardActions({ session }) {
  const { t } = useTranslation();
  const { isOpen, open, close, edit, dismiss } = useCardActions(session);
  return (
    <>
      <IconButton icon="dots-vertical" label={t('study.actions.title')} onPress={open} />
      {isOpen && (
        <Dialog title={t('study.actions.title')} onClose={close}>
          {edit && <Action name="edit" icon="pencil" onPress={edit} />}
          <Action name="known" icon="check-all" onPress={() => dismiss('known')} />
          <Action name="aside" icon="archive-outline" onPress={() => dismiss('aside')} />
        </Dialog>
      )}
    </>
  );
});
