import { useTranslation } from 'react-i18next';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';

/** Says how a round is played. The title comes last, so that a long one never hides the direction. */
export function RoundCaption({ title, mode, reverse, byEar, isNext = false }) {
  const { t } = useTranslation();
  const round = [
    t(`modes.${mode}.name`),
    reverse && t('study.reverse'),
    byEar && t('study.byEar'),
    title,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <AppText variant="caption" numberOfLines={isNext ? 2 : 1} style={layout.centreText}>
      {isNext ? t('today.next', { round }) : round}
    </AppText>
  );
}
