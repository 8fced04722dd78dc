import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sidesOf } from '../../rules/study/sides.js';
import { styles } from '../../styles/components/library/ItemRow.styles.js';
import { styles as panelStyles } from '../../styles/components/Panel.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { SpeakButton } from '../speech/SpeakButton.js';
import { Touchable } from '../Touchable.js';

const MEDIA_ICONS = { image: 'image-outline', video: 'video-outline' };

function Standing({ item: { setAside, dueAt, box } }) {
  const { t } = useTranslation();
  if (setAside) return <AppText variant="caption">{t('list.only.aside')}</AppText>;
  return Boolean(dueAt) && <AppText variant="figure">{t('collection.box', { box })}</AppText>;
}

/** A numbered row that plays its prompt. With `onEdit` it opens the item; without, it shows it whole. */
export const ItemRow = memo(function ItemRow({ item, number, onEdit }) {
  const { t } = useTranslation();
  const { prompt, answer } = item;
  const text = { numberOfLines: onEdit ? 2 : undefined, dir: 'auto', style: layout.startText };
  const marks = onEdit && [...(item.isJustAdded ? [t('list.justAdded')] : []), ...item.tags];
  // A note can be read in the editor, where there is one.
  const detail = marks ? marks.join(' · ') : item.note;
  const texts = (
    <View>
      <AppText
        variant="strong"
        tone={item.setAside ? 'muted' : 'text'}
        lang={item.promptLang}
        {...text}
      >
        {prompt}
      </AppText>
      <AppText tone="muted" lang={item.answerLang} {...text}>
        {answer}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="caption" {...text} style={[layout.startText, styles.detail]}>
          {detail}
        </AppText>
      )}
    </View>
  );
  return (
    <View testID="item" style={[panelStyles.row, styles.row, item.isJustAdded && styles.justAdded]}>
      <AppText variant="figure" style={styles.number}>
        {number}
      </AppText>
      {onEdit ? (
        <Touchable
          aria-label={t(detail ? 'collection.editMarkedItem' : 'collection.editItem', {
            prompt,
            answer,
            detail,
          })}
          onPress={() => onEdit(item.id)}
          style={styles.main}
        >
          {texts}
        </Touchable>
      ) : (
        <View style={styles.main}>{texts}</View>
      )}
      <View style={layout.row}>
        {item.mediaId && <Icon name={MEDIA_ICONS[item.mediaType]} tone="muted" />}
        <Standing item={item} />
      </View>
      <SpeakButton
        speechKey={`row-${item.id ?? number}`}
        side={sidesOf(item).prompt}
        label={t('collection.playItem', { prompt })}
      />
    </View>
  );
});
