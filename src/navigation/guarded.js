import { useEffect } from 'react';
import { Unavailable } from '../components/Unavailable.js';
import { offerPlan, requireAccess } from '../state/plans/access.js';
import { useLibrary } from '../state/library/library.js';
import { useLoadedOnce } from '../state/library/useLoadedOnce.js';

/** Holds a link or a reload to the same plan rule as the button that opens this screen. */
export function guarded(ScreenComponent) {
  function Checked(props) {
    const { navigation, route } = props;
    const { name, params } = route;
    const { data: isAllowed, error } = useLoadedOnce(() =>
      requireAccess(name, params).then(() => true),
    );
    useEffect(() => {
      if (error) offerPlan(navigation.replace, error, () => navigation.navigate(name, params));
    }, [error, navigation, name, params]);
    return isAllowed ? <ScreenComponent {...props} /> : <Unavailable error={error} />;
  }
  // After a link or a reload, the screen is drawn before the library is open.
  return function GuardedScreen(props) {
    return useLibrary() ? <Checked {...props} /> : <Unavailable />;
  };
}
