import { redrawPicture } from './redrawPicture';

export const printPicture = async (uri, fit) =>
  (await redrawPicture(uri, fit, { ground: 'white' })).toDataURL('image/jpeg', 0.85);
