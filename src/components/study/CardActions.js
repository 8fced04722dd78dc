import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCardActions } from '../../state/study/useCardActions.js';
import { layout } from '../../styles/layout.js';
import { IconButton } from '../Button.js';
import { ChoiceRow } from '../Choice.js';
import { Dialog } from '../Dialog.js';
import { Icon } from '../Icon.js';

function Action({ name, icon, onPress }) {
  const { t } = useTranslation();
  const [label, hint] = ['name', 'hint'].map((part) => t(`study.actions.${name}.${part}`));
  return (
    <ChoiceRow
      once
      aria-label={label}
      accessibilityHint={hint}
      label={label}
      hint={hint}
      onPress={onPress}
    >
      <Icon name={icon} tone="figure" />
    </ChoiceRow>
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
          <View style={layout.tightStack}>
            {edit && <Action name="edit" icon="pencil" onPress={edit} />}
            <Action name="known" icon="check-all" onPress={() => dismiss('known')} />
            <Action name="aside" icon="archive-outline" onPress={() => dismiss('aside')} />
          </View>
        </Dialog>
      )}
    </>
  );
});
