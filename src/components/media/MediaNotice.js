import { useTranslation } from 'react-i18next';
import { useMediaStatus } from '../../state/media/mediaStore.js';
import { Notice } from '../Notice.js';

/** Says why files stay on this device: the one with this `id`, or else all of them. */
export function MediaNotice({ id }) {
  const { t } = useTranslation();
  const refused = useMediaStatus((status) => status.refused);
  const codes = id ? [refused[id]].filter(Boolean) : Object.values(refused);
  if (codes.length === 0) return null;
  const reason = t(codes.includes('mediaQuota') ? 'errors.mediaQuota' : 'media.refusedByServer');
  const message = id
    ? t('media.staysHere', { reason })
    : t('media.someStayHere', { count: codes.length, reason });
  return <Notice message={message} />;
}
