import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';

/** Says how a round is played and, given its `title`, from which collection. */
export const RoundCaption = memo(function RoundCaption({
  title,
  mode,
  reverse,
  byEar,
  isNext = false,
}) {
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
    <AppText variant="caption" style={layout.centreText}>
      {isNext ? t('today.next', { round }) : round}
    </AppText>
  );
});
