import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styles } from '../../styles/components/deck/Import.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';

export const listed = (value) => (Array.isArray(value) ? value.join(' · ') : value);

function Detail({ name, value }) {
  const { t } = useTranslation();
  const text = listed(value);
  if (!text) return null;
  return (
    <AppText variant="caption" numberOfLines={name === 'note' ? 2 : undefined}>
      {t(`deck.preview.${name}`, { text: text.replaceAll('\n', ' · ') })}
    </AppText>
  );
}

export function PreviewRow({ item }) {
  const pictureOn = (side) => (item.mediaSide ?? 'prompt') === side && item.picture;
  return (
    <View style={styles.previewRow}>
      <View style={styles.sides}>
        {['prompt', 'answer'].map((side) => (
          <View key={side} style={layout.fill}>
            <AppText
              variant={side === 'prompt' ? 'strong' : 'body'}
              lang={item[`${side}Lang`] ?? undefined}
            >
              {item[side]}
            </AppText>
            <Detail name="saidAs" value={item[`${side}SayAs`]} />
            <Detail name="picture" value={pictureOn(side)} />
            <Detail name="wrong" value={side === 'answer' && item.distractors} />
          </View>
        ))}
      </View>
      <Detail name="note" value={item.note} />
      <Detail name="tags" value={item.tags} />
    </View>
  );
}
